/** In points (1/72 inch). */
export interface PageSize {
  width: number;
  height: number;
}

export interface PdfRenderer {
  /** Renders `html` to a temporary PDF and returns its path. */
  renderPdf(html: string, pageSize: PageSize): Promise<string>;
}
