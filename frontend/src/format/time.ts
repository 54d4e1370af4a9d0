import { DAY_MS, HOUR_MS, MINUTE_MS } from "@workout-battle/core/rules";
import { format } from "date-fns/format";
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
  const clock = [minutes, seconds]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** The local time, with the day when it isn't today. */
export function showMoment(moment: number | string, today: number): string {
  return format(
    moment,
    isSameDay(moment, today) ? "HH:mm" : "EEE d MMM, HH:mm",
  );
}

export function showDate(moment: number | string): string {
  return format(moment, "d MMM yyyy");
}
