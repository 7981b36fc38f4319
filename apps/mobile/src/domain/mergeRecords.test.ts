import {
  createAppearance,
  createEvent,
  createNewsPost,
  createParticipation,
  createSyncResponse,
  createTruck,
  NOW_MS,
} from '../../test/factories';
import { EMPTY_RECORDS, mergeSyncResponse } from './mergeRecords';

const truck = createTruck();
const appearance = createAppearance({ truckId: truck.id });
const CACHED_RECORDS = {
  ...EMPTY_RECORDS,
  trucks: [truck],
  appearances: [appearance],
};
const EMPTY_DELTA = createSyncResponse({ isFullSnapshot: false });

describe('mergeSyncResponse', () => {
  it('replaces the cache with a full snapshot', () => {
    expect(
      mergeSyncResponse(CACHED_RECORDS, createSyncResponse(), NOW_MS),
    ).toEqual(EMPTY_RECORDS);
  });

  it('keeps the cache on an empty delta', () => {
    expect(mergeSyncResponse(CACHED_RECORDS, EMPTY_DELTA, NOW_MS)).toEqual(
      CACHED_RECORDS,
    );
  });

  it('replaces a changed record', () => {
    const appearances = [{ ...appearance, note: 'By the fountain' }];

    expect(
      mergeSyncResponse(CACHED_RECORDS, { ...EMPTY_DELTA, appearances }, NOW_MS)
        .appearances,
    ).toEqual(appearances);
  });

  it('drops a removed appearance and its unreferenced truck', () => {
    const removedIds = {
      ...EMPTY_DELTA.removedIds,
      appearances: [appearance.id],
    };

    expect(
      mergeSyncResponse(CACHED_RECORDS, { ...EMPTY_DELTA, removedIds }, NOW_MS),
    ).toEqual(EMPTY_RECORDS);
  });

  it('drops an ended appearance', () => {
    expect(
      mergeSyncResponse(CACHED_RECORDS, EMPTY_DELTA, Date.parse(appearance.end))
        .appearances,
    ).toEqual([]);
  });

  it('drops an ended event with its participations', () => {
    const event = createEvent();
    const records = {
      ...EMPTY_RECORDS,
      events: [event],
      participations: [createParticipation({ eventId: event.id })],
    };

    expect(
      mergeSyncResponse(records, EMPTY_DELTA, Date.parse(event.endsAt)),
    ).toEqual(EMPTY_RECORDS);
  });

  it('keeps the newest 100 posts', () => {
    const news = Array.from({ length: 100 }, () => createNewsPost());
    const newestPost = createNewsPost({ publishedAt: '2027-01-12T10:00:00Z' });

    const merged = mergeSyncResponse(
      { ...EMPTY_RECORDS, news },
      { ...EMPTY_DELTA, news: [newestPost] },
      NOW_MS,
    );

    expect(merged.news).toEqual([newestPost, ...news.slice(0, 99)]);
  });
});
