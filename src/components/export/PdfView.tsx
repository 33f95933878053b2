import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import { themedStyles } from '@/src/theme/useTheme';

export interface PdfViewProps {
  uri: string;
  title: string;
  onError: (error: unknown) => void;
}

export function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  return <Pdf source={{ uri }} onError={onError} style={useStyles().viewer} />;
}

const useStyles = themedStyles((colors) => ({ viewer: { flex: 1, backgroundColor: colors.raised } }));
