import {
  type Battle,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  showNumber,
} from "@workout-battle/core/rules";
import { isSameDay } from "date-fns/isSameDay";
import { count } from "./plural";

function split(
  ms: number,
): Record<"days" | "hours" | "minutes" | "seconds", number> {
  return {
    days: Math.floor(ms / DAY_MS),
    hours: Math.floor((ms % DAY_MS) / HOUR_MS),
    minutes: Math.floor((ms % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((ms % MINUTE_MS) / 1000),
  };
}

function twoDigits(part: number): string {
  return String(part).padStart(2, "0");
}

export function showDuration(totalMinutes: number): string {
  const { days, hours, minutes } = split(totalMinutes * MINUTE_MS);
  return [
    days && count(days, "day"),
    hours && `${hours} h`,
    minutes && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(" ");
}

export function showCountdown(remainingMs: number): string {
  const { days, hours, minutes, seconds } = split(
    Math.max(0, Math.ceil(remainingMs / 1000) * 1000),
  );
  if (days > 0) return `${days}d ${hours}h`;
  const clock = [minutes, seconds].map(twoDigits).join(":");
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** The time that a race took: "12:41", "1:02:03" or "2d 3:04:05", cut to `decimals` places of a second. */
export function showElapsed(ms: number, decimals = 0): string {
  const { days, hours, minutes, seconds } = split(ms);
  const clock =
    days + hours > 0
      ? `${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`
      : `${minutes}:${twoDigits(seconds)}`;
  const fraction = String(ms % 1000)
    .padStart(3, "0")
    .slice(0, decimals);
  const decimalMark = showNumber(0.5, 1).charAt(1);
  return `${days > 0 ? `${days}d ` : ""}${clock}${fraction && decimalMark + fraction}`;
}

type Moment = number | string;

/** Writes in the device's locale. A format is slow to build and fixes its time zone, so it is kept until the zone changes. */
function writer(
  options: Intl.DateTimeFormatOptions,
): (moment: Moment) => string {
  let kept: { zone: number; format: Intl.DateTimeFormat } | undefined;
  return (moment) => {
    const zone = new Date().getTimezoneOffset();
    if (kept?.zone !== zone) {
      const format = new Intl.DateTimeFormat(undefined, {
        ...options,
        numberingSystem: "latn",
      });
      kept = { zone, format };
    }
    return kept.format.format(new Date(moment));
  };
}

function momentWriter(
  hour: "numeric" | "2-digit",
): (moment: Moment, today: number) => string {
  const time = { hour, minute: "2-digit" } as const;
  const alone = writer(time);
  const withDay = writer({
    ...time,
    weekday: "short",
    day: "numeric",
    month: "short",
  });
  return (moment, today) =>
    (isSameDay(moment, today) ? alone : withDay)(moment);
}

/** The local time, with the day when it isn't today. */
export const showMoment = momentWriter("numeric");

/** The same with a two-digit hour, for the offline note's "hh:mm". */
export const showLastUpdate = momentWriter("2-digit");

export const showDate = writer({
  day: "numeric",
  month: "short",
  year: "numeric",
});

/** A battle's one date: the local day on which it finished or was cancelled. */
export function showBattleDate({
  endAt,
  endedAt,
}: Pick<Battle, "endAt" | "endedAt">): string {
  return showDate(endedAt ?? endAt);
}
