import { create } from 'zustand';
import { onSessionEnd } from './session';

/** Carries an address from Sign in to the link screen without putting it in a browser's history. */
export const useTypedEmail = create(() => ({ email: '' }));

onSessionEnd(() => useTypedEmail.setState({ email: '' }));
