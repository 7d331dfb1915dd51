import { Icon } from './Icon';

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      tone={checked ? 'accent' : 'quiet'}
    />
  );
}
