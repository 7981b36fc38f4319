"""After any writes and any passage of time, a cache kept by deltas equals a fresh snapshot.

Every public function of the modules in ACTION_MODULES is an action. For a longer run with
another seed, set SYNC_EXAMPLE_COUNT and SYNC_SEED.
"""

import inspect
import os
from contextlib import ExitStack, suppress
from datetime import timedelta
from random import Random

import pytest
import time_machine
from django.db import transaction
from hypothesis import HealthCheck, Phase, note, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, rule, run_state_machine_as_test

from foodtrucks.domain.errors import DomainError
from foodtrucks.selectors import sync
from tests.conftest import FROZEN_NOW
from tests.factories import GRAZ, VIENNA
from tests.sync.actions import administration, events, schedule, trucks
from tests.sync.actions.sampling import NoCandidateError
from tests.sync.app_cache import AppCache

ACTION_MODULES = [trucks, schedule, events, administration]
ACTIONS = [
    function
    for module in ACTION_MODULES
    for name, function in inspect.getmembers(module, inspect.isfunction)
    if function.__module__ == module.__name__ and not name.startswith("_")
]
INITIAL_ACTIONS = [
    *[trucks.create_truck] * 6,
    *[trucks.save_menu_item, trucks.create_news_post, schedule.add_appearance] * 6,
    *[schedule.create_series, events.create_published_event, events.create_draft_event] * 2,
    *[events.request_participation, events.invite_trucks, events.accept_invitation] * 3,
    trucks.hide_truck,
]
TIME_STEPS = [timedelta(minutes=1), timedelta(hours=3), timedelta(hours=25), timedelta(days=6)]
# The probability that a cache syncs after an action. A rare sync gets many changes in one delta.
SYNC_PROBABILITIES = [(GRAZ, 0.8), (GRAZ, 0.12), (VIENNA, 0.25)]
ACTIONS_PER_STEP = 5

seeds = st.integers(0, 2**32)


class SyncMachine(RuleBasedStateMachine):
    def __init__(self, accepted_actions):
        super().__init__()
        self.accepted_actions = accepted_actions
        self.caches = {AppCache(center): probability for center, probability in SYNC_PROBABILITIES}
        self.exit_stack = ExitStack()
        self.clock = self.exit_stack.enter_context(time_machine.travel(FROZEN_NOW, tick=False))
        self.exit_stack.enter_context(transaction.atomic())

    def teardown(self):
        transaction.set_rollback(True)
        self.exit_stack.close()

    @initialize(random_seed=seeds)
    def create_records(self, random_seed):
        self.random = Random(random_seed)
        for action in INITIAL_ACTIONS:
            self.perform_action(action)
        for cache in self.caches:
            cache.sync_records()

    @rule(random_seed=seeds)
    def write_records(self, random_seed):
        # Hypothesis repeats values, so the seed is mixed with the state to avoid repeating ids.
        self.random.seed(random_seed + self.random.getrandbits(64))
        for action in self.random.choices(ACTIONS, k=ACTIONS_PER_STEP):
            self.perform_action(action)
            self.check_some_caches()

    @rule(duration=st.sampled_from(TIME_STEPS))
    def advance_time(self, duration):
        self.clock.shift(duration)
        self.check_some_caches()

    def perform_action(self, action):
        with suppress(DomainError, NoCandidateError):
            action(self.random)
            self.accepted_actions.add(action)
            note(f"    {action.__name__}")

    def check_some_caches(self):
        for cache, probability in self.caches.items():
            if self.random.random() < probability:
                assert_delta_gives_snapshot(cache)


def assert_delta_gives_snapshot(cache):
    fresh_cache = AppCache(cache.center)
    fresh_cache.sync_records()

    cache.sync_records()

    assert cache.records == fresh_cache.records


@pytest.mark.django_db
def test_cache_kept_by_deltas_equals_a_fresh_snapshot(monkeypatch):
    monkeypatch.setattr(sync, "SYNCED_NEWS_COUNT", 3)
    accepted_actions = set()

    @seed(int(os.environ.get("SYNC_SEED", "1")))
    def create_machine():
        return SyncMachine(accepted_actions)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=int(os.environ.get("SYNC_EXAMPLE_COUNT", "15")),
            stateful_step_count=16,
            phases=[Phase.generate],
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )

    # Guards the test itself: an action that is always refused checks nothing.
    assert accepted_actions == set(ACTIONS)
