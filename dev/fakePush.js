const PUSH_TOKEN = 'dev-push-token';
const POLL_INTERVAL_MS = 1000;

/** A PushService with a fixed token, which receives the pushes that the dev server records. */
export function createFakePush({devClient, devStorage}) {
  let receiveCallback = null;
  let latestPush = null;

  function deliverPush({title, body, data}, {wasTapped}) {
    receiveCallback?.({title, body, data, wasTapped});
  }

  function startPolling() {
    // Null until the first response: pushes from before the app started are not delivered again.
    let deliveredCount = null;

    async function pollPushes() {
      // The dev server may be stopped or restarting; the next poll tries again.
      const response = await devClient.get('/pushes').catch(() => null);
      if (!response) {
        return;
      }
      const pushes = response.data;
      for (const push of pushes.slice(deliveredCount ?? pushes.length)) {
        latestPush = push;
        deliverPush(push, {wasTapped: false});
      }
      deliveredCount = pushes.length;
    }

    pollPushes();
    return setInterval(pollPushes, POLL_INTERVAL_MS);
  }

  const service = {
    async requestPermission() {
      const permission = (await devStorage.readValue('pushPermission')) ?? 'granted';
      await devStorage.writeValue('pushPermission', permission);
      return permission;
    },

    async getToken() {
      return (await devStorage.readValue('pushPermission')) === 'granted' ? PUSH_TOKEN : null;
    },

    onReceive(callback) {
      receiveCallback = callback;
      const interval = startPolling();
      return () => {
        receiveCallback = null;
        clearInterval(interval);
      };
    },
  };

  const controls = {
    setPushPermission: permission => devStorage.writeValue('pushPermission', permission),

    tapLatestPush() {
      if (!latestPush) {
        throw new Error('No push has been received since the app started.');
      }
      deliverPush(latestPush, {wasTapped: true});
    },
  };

  return {service, controls};
}
