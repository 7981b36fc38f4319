import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { ACCOUNT_QUERY_KEY } from '../constants/query.constants';
import { useServices } from '../contexts/ServicesContext';
import { createPagedQuery, listLoadedItems } from '../services/api/pagedQuery';
import type { Schemas } from '../types/api.types';
import { toPaging } from './paging';

export function useOwnedNews(truckId: string) {
  const { api } = useServices();
  const query = useInfiniteQuery(
    createPagedQuery([ACCOUNT_QUERY_KEY, 'news', truckId], (cursor, signal) =>
      api.get('/trucks/{truck_id}/news', {
        path: { truck_id: truckId },
        query: { cursor },
        signal,
      }),
    ),
  );
  return {
    posts: query.data && listLoadedItems(query.data),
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
