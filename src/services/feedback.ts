import {
  insertFeedback,
  isFeedbackStored,
  selectRecentFeedback,
  selectUnsentFeedback,
  updateFeedback,
} from '../database/feedback';
import type { Feedback } from '../domain/feedback';
import { createSerialQueue } from '../domain/serial-queue';
import { requestBackend } from './backend-request';
import type { ServiceContext } from './service-context';

export function createFeedbackService({ database, ports, write, reportError }: ServiceContext) {
  const { clock, connectivity, feedbackSender } = ports;
  const enqueueDelivery = createSerialQueue();

  async function sendUnsentFeedback(): Promise<void> {
    for (const item of await selectUnsentFeedback(database)) {
      // Delete all data may have run while the previous item was being sent.
      if (!(await isFeedbackStored(database, item.id))) continue;
      const result = await requestBackend(connectivity, () => feedbackSender.sendFeedback(item));
      if (result.kind === 'offline') return;
      const changes: Partial<Feedback> =
        result.kind === 'answered' ? { status: 'sent', sentAt: clock.getNow() } : { status: 'failed' };
      await write([updateFeedback(database, item.id, changes)]);
    }
  }

  /** Deliveries run one after another, so that two triggers never send the same item. */
  function deliverFeedback(): Promise<void> {
    return enqueueDelivery(sendUnsentFeedback).catch(reportError);
  }

  /** Resolves once the text is stored. Delivery continues in the background. */
  async function submitFeedback(text: string): Promise<void> {
    const { appVersion } = ports.device;
    await write([
      insertFeedback(database, {
        id: ports.createId(),
        text,
        appVersion,
        status: 'queued',
        createdAt: clock.getNow(),
        sentAt: null,
      }),
    ]);
    void deliverFeedback();
  }

  function startDelivery(): Promise<void> {
    connectivity.subscribe((isOnline) => {
      if (isOnline) void deliverFeedback();
    });
    return deliverFeedback();
  }

  return {
    maxTextLength: feedbackSender.maxTextLength,
    listFeedback: () => selectRecentFeedback(database),
    submitFeedback,
    deliverFeedback,
    startDelivery,
  };
}
