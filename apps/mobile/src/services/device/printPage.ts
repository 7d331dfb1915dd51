import { PAGE_MARGIN_PT } from '@notebook/domain/sets/paper';
import { printAsync } from 'expo-print';

/** Opens the system's print dialog. Backing out of it is no failure. */
export type PrintPage = (html: string) => Promise<void>;

/** iOS ignores the page's own margins, and Android ignores these. */
const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};
/** How iOS reports that the dialog was dismissed. */
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

export const printPage: PrintPage = (html) =>
  printAsync({ html, margins: MARGINS }).catch((error: { code?: string }) => {
    if (error.code !== DISMISSED) throw error;
  });
