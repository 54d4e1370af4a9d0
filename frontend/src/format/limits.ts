import { PREMIUM_PLAN } from "@workout-battle/core/rules";

export const AT_PREMIUM_LIMIT = `You already host ${PREMIUM_PLAN.openBattles} battles, the most at one time. Finish or cancel one first.`;
