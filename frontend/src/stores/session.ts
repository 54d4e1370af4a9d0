import {
  type GoogleSignInRequest,
  type User,
} from "@workout-battle/core/rules";
import { create } from "zustand";
import { type SessionState } from "@/sync/client";
import { client } from "./client";

export const useSession = create<Omit<SessionState, "account">>(() =>
  client.store.getState(),
);
client.store.subscribe((state) => useSession.setState(state));

// Signed-in screens render once more after a sign-out, on their way out.
let lastUser = useSession.getState().user;
useSession.subscribe(({ user }) => {
  lastUser = user ?? lastUser;
});

export function useUser(): User {
  const user = useSession((state) => state.user ?? lastUser);
  if (!user) throw new Error("This screen needs a signed-in user.");
  return user;
}

export function loadConfig(): Promise<void> {
  return client.loadConfig();
}

export function signInLocally(displayName: string): Promise<void> {
  return client.signInLocally(displayName);
}

export function signInWithGoogle(request: GoogleSignInRequest): Promise<void> {
  return client.signInWithGoogle(request);
}

export function signOut(): Promise<void> {
  return client.signOut();
}

export function deleteAccount(): Promise<void> {
  return client.deleteAccount();
}

export async function renameUser(displayName: string): Promise<void> {
  await client.account.profile.rename(displayName);
}

export function setUser(user: User): void {
  client.setUser(user);
}
