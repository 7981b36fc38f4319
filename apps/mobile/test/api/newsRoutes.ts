import { buildCachedFeed } from '../../src/domain/newsFeed';
import { createNewsPost } from '../factories';
import { inMemoryApi } from './inMemoryApi';

/** Serves `inMemoryApi.records.news` as one page, and stores writes there unchecked. */
export function serveNews(): void {
  const { records } = inMemoryApi;

  inMemoryApi.on('get', '/news', () => ({
    results: buildCachedFeed(records),
    nextCursor: null,
  }));
  inMemoryApi.on('get', '/trucks/{truck_id}/news', () => ({
    results: records.news,
    nextCursor: null,
  }));
  inMemoryApi.on('post', '/news', ({ body }) => {
    const post = createNewsPost(body);
    records.news = [post, ...records.news.filter(({ id }) => id !== post.id)];
    return post;
  });
  inMemoryApi.on('put', '/news/{post_id}', ({ path, body }) => {
    const post = createNewsPost({
      ...records.news.find(({ id }) => id === path.post_id),
      ...body,
    });
    records.news = records.news.map(other =>
      other.id === post.id ? post : other,
    );
    return post;
  });
  inMemoryApi.on('delete', '/news/{post_id}', ({ path }) => {
    records.news = records.news.filter(({ id }) => id !== path.post_id);
  });
}
