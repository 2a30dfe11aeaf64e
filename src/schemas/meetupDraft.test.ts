import { createEventDetail } from '../test/eventFactories';
import { createMeetupDetail } from '../test/meetupFactories';
import type { ValidMeetupValues } from './meetup';
import { createInitialValues, createSubmission, type MeetupSource } from './meetupDraft';

/** Already 11 January in Istanbul. */
const NOW = new Date('2027-01-10T22:00:00Z');
const IMAGE_URL = 'http://localhost/images/image-1';

function buildBody(source: MeetupSource, changes: Partial<ValidMeetupValues> = {}) {
  const values = createInitialValues(source, NOW) as ValidMeetupValues;
  return createSubmission({ ...values, ...changes }, source, 'new-id', NOW).body;
}

describe('a new meetup', () => {
  it('starts at 10:00 on the next Istanbul day', () => {
    expect(createInitialValues({ mode: 'new' }, NOW).startsAt).toEqual(new Date('2027-01-12T10:00:00+03:00'));
  });
});

describe('a "Go together" meetup', () => {
  it("takes the listed event's venue, time and image", () => {
    const event = createEventDetail({ startsAt: '2027-01-15T18:00:00.000Z', imageUrl: IMAGE_URL });
    expect(buildBody({ mode: 'goTogether', event })).toMatchObject({
      title: 'Going together: Gece Vapuru',
      venueName: 'Zorlu PSM',
      lat: event.lat,
      startsAt: event.startsAt,
      listedEventId: event.id,
      imageEventId: event.id,
      imageId: undefined,
    });
  });

  it('shortens a long title to the limit', () => {
    expect(
      buildBody({ mode: 'goTogether', event: createEventDetail({ title: 'a'.repeat(100) }) }).title,
    ).toHaveLength(80);
  });

  it('starts tomorrow for an event that is already running', () => {
    const event = createEventDetail({ startsAt: '2027-01-09T18:00:00Z', endsAt: '2027-01-20T18:00:00Z' });
    expect(buildBody({ mode: 'goTogether', event }).startsAt).toBe('2027-01-12T07:00:00.000Z');
  });
});

describe('a duplicate', () => {
  it.each([
    ['2027-01-17T07:00:00Z', '2027-01-24T07:00:00.000Z'],
    ['2026-12-20T07:00:00Z', '2027-01-17T07:00:00.000Z'],
  ])('of a meetup on %s starts on %s', (startsAt, expectedStart) => {
    expect(buildBody({ mode: 'duplicate', event: createMeetupDetail({ startsAt }) }).startsAt).toBe(
      expectedStart,
    );
  });

  it('of an upcoming "Go together" meetup keeps its link and time', () => {
    const values = { startsAt: '2027-01-15T18:00:00.000Z', listedEventId: 'event-1' };
    expect(buildBody({ mode: 'duplicate', event: createMeetupDetail(values) })).toMatchObject(values);
  });

  it('of a past "Go together" meetup drops the link', () => {
    const event = createMeetupDetail({ startsAt: '2027-01-03T18:00:00Z', listedEventId: 'event-1' });
    expect(buildBody({ mode: 'duplicate', event })).toMatchObject({ listedEventId: undefined });
  });
});

describe('an edit', () => {
  it.each([
    [{ url: IMAGE_URL }, undefined],
    [{ id: 'image-2', url: IMAGE_URL }, 'image-2'],
    [null, null],
  ])('with photo %j sends imageId %s', (photo, expectedImageId) => {
    expect(
      buildBody({ mode: 'edit', event: createMeetupDetail({ imageUrl: IMAGE_URL }) }, { photo }).imageId,
    ).toBe(expectedImageId);
  });
});
