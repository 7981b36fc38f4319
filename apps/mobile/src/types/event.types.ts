import type { Schemas } from './api.types';

export type DayAvailability = Schemas['DayAvailability'];
export type DaySelection = Required<Schemas['DaySelectionRequest']>;
export type EventAvailability = Schemas['EventAvailability'];
export type EventDetail = Schemas['EventDetail'];
export type EventPreview = Schemas['EventPreview'];
export type EventRoster = Schemas['EventRoster'];
export type EventUpdate = Schemas['EventUpdateRequest'];
export type LineupEntry = Schemas['LineupEntry'];
export type OpeningHours = Schemas['OpeningHours'];
export type OrganisedEvent = Schemas['OrganisedEvent'];
export type ParticipationState = Schemas['ParticipationState'];
export type RosterEntry = Schemas['RosterEntry'];
export type TruckParticipation = Schemas['TruckParticipation'];

export type EventPhase =
  'draft' | 'upcoming' | 'openNow' | 'ended' | 'cancelled';
