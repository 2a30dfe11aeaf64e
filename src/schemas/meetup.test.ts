import { DAY_MS } from '../constants/durations';
import { createMeetupDetail } from '../test/meetupFactories';
import { createMeetupSchema, type MeetupFormValues } from './meetup';
import { createInitialValues } from './meetupDraft';

const addDaysToNow = (dayCount: number) => new Date(Date.now() + dayCount * DAY_MS);

function listErrors(changes: Partial<MeetupFormValues>, schema = createMeetupSchema()) {
  const values = {
    ...createInitialValues({ mode: 'new' }, new Date()),
    title: 'Sunday walk',
    location: { lat: 41, lng: 29, address: null },
    venueName: 'Maçka Parkı',
    ...changes,
  };
  return (
    schema.safeParse(values).error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? []
  );
}

describe('createMeetupSchema', () => {
  it.each(['1', '501', '', '2,5', '1e2', '-3'])('refuses capacity "%s"', (capacity) => {
    expect(listErrors({ capacity })).toEqual(['capacity: Capacity must be 2–500']);
  });

  it.each([
    ['title: Title must be 3–80 characters', { title: ' ab ' }],
    ['title: Title must be 3–80 characters', { title: 'a'.repeat(81) }],
    ['description: Description can be at most 2000 characters', { description: 'a'.repeat(2001) }],
    ['location: Choose where you’ll meet', { location: null }],
    ['venueName: Name the place in up to 150 characters', { venueName: ' ' }],
    ['startsAt: Start must be in the future', { startsAt: addDaysToNow(-1) }],
    ['startsAt: Start must be within 365 days', { startsAt: addDaysToNow(366) }],
    ['endsAt: End must be after the start', { startsAt: addDaysToNow(3), endsAt: addDaysToNow(2) }],
    ['endsAt: An event can last up to 30 days', { endsAt: addDaysToNow(33) }],
  ])('reports "%s" (case %#)', (expectedError, changes) => {
    expect(listErrors(changes)).toEqual([expectedError]);
  });

  it.each([{ capacity: ' 2 ' }, { capacity: '500' }, { title: '🎉'.repeat(80) }, { endsAt: null }])(
    'accepts boundary values (case %#)',
    (changes) => expect(listErrors(changes)).toEqual([]),
  );

  it('reports the schedule together with other invalid fields', () => {
    expect(listErrors({ location: null, capacity: '1', startsAt: addDaysToNow(-1) })).toHaveLength(3);
  });

  it('refuses a capacity below the attendee count of the saved meetup', () => {
    expect(
      listErrors({ capacity: '6' }, createMeetupSchema(createMeetupDetail({ attendeeCount: 7 }))),
    ).toEqual(['capacity: Capacity can’t be lower than the number of people going.']);
  });

  it('accepts the unchanged start of a meetup in progress', () => {
    const startsAt = addDaysToNow(-0.01);
    expect(
      listErrors({ startsAt }, createMeetupSchema(createMeetupDetail({ startsAt: startsAt.toISOString() }))),
    ).toEqual([]);
  });
});
