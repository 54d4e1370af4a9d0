import { type Invite, PREMIUM_PLAN } from "@workout-battle/core/rules";
import { isolate } from "@/format/names";

/** What the host of a full battle can do, in their name once the invite is known. */
export function howToGetIn(invite: Invite | null): string {
  const host = invite ? isolate(invite.hostName) : "the host";
  const most = PREMIUM_PLAN.participants;
  const canGrow = !invite || invite.maxParticipants < most;
  const upgrade = canGrow ? `, or to get premium for up to ${most} people` : "";
  return `Ask ${host} to remove someone who hasn't logged a set${upgrade}. Then join again.`;
}
