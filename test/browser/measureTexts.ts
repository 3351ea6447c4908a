export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MeasuredText {
  text: string;
  /** One box per line, as tall as the letters' body. */
  lines: Box[];
  /** The area that the ancestors leave visible. It has no limit along a scrolling axis. */
  clipBox: Box;
  /** The text's own box, limited by every ancestor that has a fill or a border. */
  containerBox: Box;
  /** A scroll view is a layer, and so is a view that is pinned above its siblings. */
  layerIndex: number;
  /** The Latin words that continue on the next line without a hyphen. */
  brokenWords: string[];
}

/**
 * Measures the visible text of the open sheet, or of the screen if no sheet is open.
 * It runs in the page through `page.evaluate`, so it cannot refer to anything outside itself.
 */
export function measureTexts(): MeasuredText[] {
  const LATIN_WORD = /\p{Script=Latin}{2,}/gu;
  /** A longer run of letters is not a word, and has to break somewhere. */
  const MAX_WORD_LENGTH = 40;
  const BODY_HEIGHT_RATIO = 0.8;
  const TRANSPARENT = 'rgba(0, 0, 0, 0)';
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const layers: Element[] = [];
  const range = document.createRange();

  function listRects(node: Text, start: number, end: number): DOMRect[] {
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function listLines(node: Text, element: Element): Box[] {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const lines: Box[] = [];
    // The space at which a line wraps hangs outside its box, so spaces are not measured.
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      for (const rect of listRects(node, index, index + word.length)) {
        const top = rect.top + (rect.height - fontSize * BODY_HEIGHT_RATIO) / 2;
        const line = lines.find(box => Math.abs(box.top - top) < fontSize / 2);
        if (line) {
          line.right = Math.max(line.right, rect.right);
        } else {
          const bottom = top + fontSize * BODY_HEIGHT_RATIO;
          lines.push({ left: rect.left, right: rect.right, top, bottom });
        }
      }
    }
    return lines;
  }

  function listBrokenWords(node: Text): string[] {
    return [...node.data.matchAll(LATIN_WORD)]
      .filter(([word]) => word.length <= MAX_WORD_LENGTH)
      .filter(({ 0: word, index }) => {
        // The first letter after a soft hyphen also reports the hyphen's box on the line above.
        const start = node.data[index - 1] === '\u00ad' ? index + 1 : index;
        const rects = listRects(node, start, index + word.length);
        return new Set(rects.map(rect => rect.top)).size > 1;
      })
      .map(([word]) => word);
  }

  function measureAncestors(element: Element) {
    const createUnboundedBox = () => ({
      left: -Infinity,
      top: -Infinity,
      right: Infinity,
      bottom: Infinity,
    });
    const clipBox = createUnboundedBox();
    const containerBox = createUnboundedBox();
    let scrollsX = false;
    let scrollsY = false;
    let layer: Element | undefined;

    function limitBox(box: Box, rect: DOMRect): void {
      if (!scrollsX) {
        box.left = Math.max(box.left, rect.left);
        box.right = Math.min(box.right, rect.right);
      }
      if (!scrollsY) {
        box.top = Math.max(box.top, rect.top);
        box.bottom = Math.min(box.bottom, rect.bottom);
      }
    }

    let ancestor: Element | null = element;
    for (; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      const rect = ancestor.getBoundingClientRect();
      scrollsX ||= style.overflowX === 'auto';
      scrollsY ||= style.overflowY === 'auto';
      if (scrollsX || scrollsY || Number(style.zIndex) > 0) {
        layer ??= ancestor;
      }
      if (style.overflow !== 'visible') {
        limitBox(clipBox, rect);
      }
      if (
        ancestor === element ||
        style.backgroundColor !== TRANSPARENT ||
        style.borderWidth !== '0px'
      ) {
        limitBox(containerBox, rect);
      }
    }
    if (layer && !layers.includes(layer)) {
      layers.push(layer);
    }
    const layerIndex = layer ? layers.indexOf(layer) : -1;
    return { clipBox, containerBox, layerIndex };
  }

  // A visited tab stays behind the selected one, and the share card has a copy beside the screen.
  const hiddenViews = [...root.querySelectorAll('[aria-hidden="true"]')].filter(
    view =>
      getComputedStyle(view.parentElement!).zIndex === '-1' ||
      view.getBoundingClientRect().right < 0,
  );
  const texts: MeasuredText[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (
      element?.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }) &&
      !hiddenViews.some(view => view.contains(element)) &&
      // An excerpt is the start of the user's own text, and ends in an ellipsis by design.
      !element.closest('[inert], [data-testid="excerpt"], textarea')
    ) {
      const lines = listLines(node, element);
      texts.push({
        text: node.data,
        lines,
        brokenWords: lines.length > 1 ? listBrokenWords(node) : [],
        ...measureAncestors(element),
      });
    }
  }
  return texts;
}
