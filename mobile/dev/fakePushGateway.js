/**
 * A PushGateway that records registrations and emits the events that a test asks for.
 * Each `emit…` function takes the fields of the notification that matter to the test.
 */
export function createFakePushGateway() {
  const registrations = new Map();
  const handlers = new Set();
  let lastId = 0;

  async function emitNotification(fields) {
    lastId += 1;
    const notification = {
      id: lastId,
      createdAt: fields.startAt,
      actor: null,
      isRead: false,
      needsDismissal: false,
      ...fields,
    };
    await Promise.all([...handlers].map((handler) => handler([notification])));
  }

  return {
    registrations,
    async register(deviceId, platform, token) {
      registrations.set(deviceId, { platform, token });
    },
    async unregister(deviceId) {
      registrations.delete(deviceId);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitWindowOpened: (fields) => emitNotification({ kind: 'window_opened', ...fields }),
    emitReservationCreated: (fields) =>
      emitNotification({ kind: 'reservation_created', ...fields }),
    emitReservationCancelled: (fields) =>
      emitNotification({ kind: 'reservation_cancelled', ...fields }),
    emitReservationVoided: (fields) =>
      emitNotification({ kind: 'reservation_voided', needsDismissal: true, ...fields }),
  };
}
