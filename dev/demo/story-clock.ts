import { Clock } from '@defray/server';
import { addMinutes, min, startOfDay, subDays, subMinutes } from 'date-fns';

const OFFICE_OPENS_MINUTE = 9 * 60;
const OFFICE_MINUTES = 8 * 60;

/** Plays steps in the order of their dates, and shows the server each one's time, so that the past is really past. */
export class StoryClock extends Clock {
  private readonly steps: { time: Date; play: () => Promise<unknown> }[] = [];
  private planned = 0;
  private shown?: Date;

  override now() {
    return this.shown ?? new Date();
  }

  /** A step may plan further ones. */
  at(daysAgo: number, play: () => Promise<unknown>): void {
    const minute = (++this.planned * 173) % OFFICE_MINUTES;
    const inOfficeHours = addMinutes(startOfDay(subDays(new Date(), daysAgo)), OFFICE_OPENS_MINUTE + minute);
    this.steps.push({ time: min([inOfficeHours, subMinutes(new Date(), 10 + minute / 4)]), play });
    this.steps.sort((a, b) => a.time.getTime() - b.time.getTime());
  }

  async playAll(): Promise<void> {
    for (let step = this.steps.shift(); step; step = this.steps.shift()) {
      this.shown = step.time;
      await step.play();
    }
    this.shown = undefined;
  }
}
