import type { Event, EventChanges, EventDetails, NewEvent } from '@/lib/event/Event';

import type { AppContext } from '../AppContext';
import { deleteOrphanImages } from '../capture/captureImages';
import { propagateChange } from '../propagateChange';
import { replaceCachedEvent } from './eventCache';

/** Shows a stored change of the event `id` on the screens and starts its effects. Null means deleted. */
export async function publishEventChange(
  context: AppContext,
  id: string,
  event: Event | null,
): Promise<void> {
  await replaceCachedEvent(context, id, event);
  propagateChange(context);
}

export async function createManualEvent(context: AppContext, details: EventDetails): Promise<Event> {
  const id = context.services.createUuid();
  const newEvent: NewEvent = { ...details, id, source: 'manual', sourceImageLocalId: null, rawText: '' };
  const event = await context.eventRepository.createEvent(newEvent, new Date());
  await publishEventChange(context, id, event);
  return event;
}

export async function updateEvent(
  context: AppContext,
  { id, ...changes }: EventChanges & { id: string },
): Promise<void> {
  const event = await context.eventRepository.updateEvent(id, changes, new Date());
  await publishEventChange(context, id, event);
}

export async function deleteEvent(context: AppContext, id: string): Promise<void> {
  await context.eventRepository.deleteEvent(id, new Date());
  await publishEventChange(context, id, null);
  await deleteOrphanImages(context);
}
