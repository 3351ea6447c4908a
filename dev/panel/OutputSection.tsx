import { useMemo } from 'react';
import { createObjectUrl } from '../browser/browserFiles';
import type { OutgoingFile } from '../fakes/outgoingFile';
import { Section } from './controls';
import type { SectionProps } from './sectionProps';

const MAX_TEXT_LENGTH = 2000;

function FilePreview({ file }: { file: OutgoingFile }) {
  // The preview's stand-in for a PDF is the HTML that a phone would print.
  const isPdf = file.mimeType === 'application/pdf';
  const url = useMemo(
    () =>
      createObjectUrl(
        file.bytes,
        isPdf ? 'text/html;charset=utf-8' : file.mimeType,
      ),
    [file, isPdf],
  );

  function renderContent() {
    if (isPdf) {
      return <iframe title={file.name} sandbox="" srcDoc={file.text} />;
    }
    if (file.mimeType.startsWith('image/')) {
      return <img alt={file.name} src={url} />;
    }
    return <pre>{file.text.slice(0, MAX_TEXT_LENGTH)}</pre>;
  }

  return (
    <div className="panel-file">
      <a href={url} target="_blank" rel="noreferrer">
        {file.name}
      </a>
      {renderContent()}
    </div>
  );
}

export function OutputSection({ adapters }: SectionProps) {
  const sharedFile = adapters.shareSheet.sharedFiles.at(-1);
  const openedUrl = adapters.links.openedUrls.at(-1);
  return (
    <Section label="Last shared file">
      {sharedFile ? (
        <FilePreview file={sharedFile} />
      ) : (
        <p>A card, report or export that you share appears here.</p>
      )}
      {openedUrl && <p>Last opened link: {openedUrl}</p>}
    </Section>
  );
}
