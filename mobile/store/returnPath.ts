import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

interface ReturnPath {
  path: string | null;
}

/** A link opened while signed out. It is saved, since an emailed sign-in link restarts the app. */
export const useReturnPath = create<ReturnPath>()(
  persist((): ReturnPath => ({ path: null }), savedAs('return-path', 1)),
);
