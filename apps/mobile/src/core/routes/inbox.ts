import type { Route } from './route';

export const INBOX_ROUTES: Route[] = [
  {
    name: 'Inbox',
    path: 'inbox',
    title: 'inbox:title',
    screen: {
      load: () => import('@/components/screens/InboxScreen').then((file) => file.InboxScreen),
    },
    nothingOpen: {
      icon: 'mail-outline',
      title: 'inbox:nothingOpen.title',
      body: 'inbox:nothingOpen.body',
    },
  },
];

/** Sharing starts from a bit, a set or a recording, in whichever tab that is open. */
export const SHARING_ROUTES: Route[] = [
  {
    name: 'Share',
    path: 'share/:as/:itemId',
    title: 'inbox:form.share.title',
    screen: {
      load: () => import('@/components/screens/ShareScreen').then((file) => file.ShareScreen),
    },
  },
  {
    name: 'SharedItem',
    path: 'shared/:shareId',
    title: 'inbox:view.title',
    screen: {
      load: () =>
        import('@/components/screens/SharedItemScreen').then((file) => file.SharedItemScreen),
    },
  },
];
