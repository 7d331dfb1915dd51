import { CaptureScreen } from '@/components/screens/CaptureScreen';
import { LibraryScreen } from '@/components/screens/LibraryScreen';
import type { Route } from './route';

/** The first is the tab's root. */
export const LIBRARY_ROUTES: Route[] = [
  {
    name: 'Library',
    path: '',
    title: 'library:title',
    screen: LibraryScreen,
    nothingOpen: {
      icon: 'book-outline',
      title: 'library:nothingOpen.title',
      body: 'library:nothingOpen.body',
    },
  },
  { name: 'Capture', path: 'capture', title: 'library:capture.title', screen: CaptureScreen },
  {
    name: 'Import',
    path: 'import',
    title: 'importing:title',
    screen: {
      load: () => import('@/components/screens/ImportScreen').then((file) => file.ImportScreen),
    },
    fullWidth: true,
  },
];
