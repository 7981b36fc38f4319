import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '../contexts/ServicesContext';
import type { Schemas } from '../types/api.types';
import { toPaging } from './paging';

export function useOwnedNews(truckId: string) {
  const { api } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['account', 'news', truckId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/trucks/{truck_id}/news', {
        path: { truck_id: truckId },
        query: { cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
  return {
    posts: query.data?.pages.flatMap(page => page.results),
    paging: toPaging(query),
  };
}

/** Updates the post `postId`, or creates one without it. */
export function useSaveNewsPost(truckId: string, postId: string | undefined) {
  const { api } = useServices();
  const [newPostId] = useState(() => createUuid());
  return useMutation({
    mutationFn: (content: Schemas['NewsPostUpdateRequest']) =>
      postId
        ? api.put('/news/{post_id}', {
            path: { post_id: postId },
            body: content,
          })
        : api.post('/news', { body: { ...content, id: newPostId, truckId } }),
  });
}

export function useDeleteNewsPost() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (postId: string) =>
      api.delete('/news/{post_id}', { path: { post_id: postId } }),
  });
}
