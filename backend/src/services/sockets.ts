import { type Notice } from "../realtime/peers";
import { CLOSE_CODES } from "../realtime/watcher";
import { type BattleVersion, findVersions } from "../repositories/battles";
import { findLiveSessions } from "../security/sessions";
import { type Context } from "./context";

async function publishNewer(
  { rooms, store }: Context,
  versions: BattleVersion[],
): Promise<void> {
  const behind = versions.filter(({ id, version }) =>
    rooms.isBehind(id, version),
  );
  for (const battle of await store.read(behind.map(({ id }) => id)))
    rooms.publish(battle);
}

/** Sends sockets the changes that they have missed, in the named battles or else in all. */
export async function catchUpSockets(
  context: Context,
  battleIds = context.rooms.watchedBattleIds(),
): Promise<void> {
  await publishNewer(context, await findVersions(context.db, battleIds));
}

/** Closes the sockets whose session has ended, for the named users or else for all. */
export async function closeSignedOutSockets(
  { db, rooms, clock }: Context,
  userIds?: string[],
): Promise<void> {
  const watchers = rooms.watchers(userIds);
  const live = await findLiveSessions(
    db,
    watchers.map(({ tokenHash }) => tokenHash),
    clock(),
  );
  for (const { socket, tokenHash } of watchers) {
    if (!live.has(tokenHash)) socket.close(CLOSE_CODES.policy, "Signed out");
  }
}

export async function hearPeers(
  context: Context,
  notices: Notice[],
): Promise<void> {
  await closeSignedOutSockets(
    context,
    notices.flatMap((notice) => ("userId" in notice ? [notice.userId] : [])),
  );
  await publishNewer(
    context,
    notices.filter((notice) => "version" in notice),
  );
}
