import { announce } from '@/services/device/announce';

/** Says a sentence to screen readers. Toasts are read out already. */
export const useAnnounce = () => announce;
