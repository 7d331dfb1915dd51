import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, provider: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook needs a ${provider} above it`);
  return value;
}
