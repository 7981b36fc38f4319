from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.paging import PageQuerySerializer, fetch_page
from foodtrucks.api.common.records import NewsPostSerializer
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.news.serializers import (
    NewsFeedPageSerializer,
    NewsFeedQuerySerializer,
    NewsPostCreateSerializer,
    NewsPostPageSerializer,
    NewsPostUpdateSerializer,
)
from foodtrucks.selectors.news import list_feed_posts, list_owned_truck_posts
from foodtrucks.services.news import create_news_post, delete_news_post, update_news_post

NEWEST_FIRST = ("-published_at", "-id")


class NewsPostListView(APIView):
    permission_classes = (IsAuthenticatedOrReadOnly,)

    @extend_schema(
        operation_id="listNews",
        parameters=[NewsFeedQuerySerializer],
        responses=NewsFeedPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the posts of published trucks, newest first."""
        query = validate_query(NewsFeedQuerySerializer, request)
        posts = list_feed_posts(truck_ids=query.get("truck_ids"))
        page = fetch_page(posts, ordering=NEWEST_FIRST, cursor=query["cursor"])
        return Response(NewsFeedPageSerializer(page).data)

    @extend_schema(
        operation_id="createNewsPost",
        request=NewsPostCreateSerializer,
        responses={201: NewsPostSerializer},
    )
    def post(self, request: Request) -> Response:
        """Publish a post of an owned truck. The owner's repeat updates that post.

        Errors: `id_taken`, `image_not_found`, `terms_not_accepted`.
        """
        body = validate_body(NewsPostCreateSerializer, request)
        post = create_news_post(user=get_signed_in_user(request), post_id=body.pop("id"), **body)
        return Response(NewsPostSerializer(post).data, status=HTTPStatus.CREATED)


class NewsPostDetailView(APIView):
    @extend_schema(
        operation_id="updateNewsPost",
        request=NewsPostUpdateSerializer,
        responses=NewsPostSerializer,
    )
    def put(self, request: Request, post_id: UUID) -> Response:
        """Replace a post's text and image. Its truck and publication time never change."""
        body = validate_body(NewsPostUpdateSerializer, request)
        post = update_news_post(user=get_signed_in_user(request), post_id=post_id, **body)
        return Response(NewsPostSerializer(post).data)

    @extend_schema(operation_id="deleteNewsPost", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        """Delete a post of an owned truck."""
        delete_news_post(user=get_signed_in_user(request), post_id=post_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class OwnedTruckNewsView(APIView):
    @extend_schema(
        operation_id="listOwnedTruckNews",
        parameters=[PageQuerySerializer],
        responses=NewsPostPageSerializer,
    )
    def get(self, request: Request, truck_id: UUID) -> Response:
        """List an owned truck's posts, newest first, whatever the truck's status."""
        query = validate_query(PageQuerySerializer, request)
        posts = list_owned_truck_posts(user=get_signed_in_user(request), truck_id=truck_id)
        page = fetch_page(posts, ordering=NEWEST_FIRST, cursor=query["cursor"])
        return Response(NewsPostPageSerializer(page).data)
