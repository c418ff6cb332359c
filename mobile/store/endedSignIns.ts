import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

interface EndedSignIns {
  sids: string[];
}

/** Sign-ins that this phone has let go of, until the server has ended them too. */
export const useEndedSignIns = create<EndedSignIns>()(
  persist((): EndedSignIns => ({ sids: [] }), savedAs('ended-sign-ins', 1)),
);

/** Only the sign-in's id is kept, which can end it but cannot use it. */
export function noteSignInEnded(token: string): void {
  const { sid } = jwtDecode<{ sid: string }>(token);
  useEndedSignIns.setState(({ sids }) => ({ sids: [...sids, sid] }));
}
