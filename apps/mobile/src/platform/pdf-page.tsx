import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfPageProps {
  uri: string;
  /** From 1. */
  page: number;
  label: string;
  onLoad: (pageCount: number) => void;
  onTurn: (page: number) => void;
  onError: () => void;
}

export const PdfPage = ({ uri, page, onLoad, onTurn, onError }: PdfPageProps) => (
  <Pdf
    source={{ uri }}
    page={page}
    // Its default skips the check of the server's certificate.
    trustAllCerts={false}
    enablePaging
    onLoadComplete={onLoad}
    onPageChanged={onTurn}
    onError={onError}
    style={styles.page}
  />
);

const styles = StyleSheet.create({ page: { flex: 1 } });
