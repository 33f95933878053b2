import type { ReactNode } from 'react';

import type { PdfViewProps } from './PdfView';

export function PdfView({ uri, title }: PdfViewProps): ReactNode {
  return <iframe src={`${uri}#toolbar=0&view=FitH`} title={title} style={{ flex: 1, border: 0 }} />;
}
