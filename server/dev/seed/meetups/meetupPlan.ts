import type { NewMeetup } from '../../../src/modules/meetups/schemas.ts';
import type { PosterDesign } from '../../posters/posters.ts';
import type { PersonKey } from '../people.ts';

export type Point = [name: string, lat: number, lng: number];

/** One action in a meetup's chat. `confirm` applies to the latest proposal and is the host's. */
export type ChatStep =
  | [action: 'join' | 'read', person: PersonKey]
  | [action: 'send', person: PersonKey, text: string]
  | [action: 'propose', person: PersonKey, point: Point]
  | [action: 'confirm' | 'postpone' | 'cancel'];

export interface MeetupPlan extends Pick<NewMeetup, 'title' | 'category' | 'capacity'> {
  description: string;
  place: Point;
  /** Days from today (negative for a past meetup), Istanbul time of day and duration. */
  schedule: [dayOffset: number, time: string, hours: number];
  host: PersonKey;
  guests: PersonKey[];
  photo?: PosterDesign;
  /** The Turkish title of the listed event that the attendees go to. */
  listedEventTitle?: string;
  chat?: ChatStep[];
}
