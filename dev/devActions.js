const SCENARIOS = [
  'varied',
  'overcast',
  'rain-yesterday',
  'crosswind',
  'cold-gusts',
  'alert-day',
  'afternoon-storm',
  'poor',
  'not-covered',
];

/** Returns the `{title, run}` list for React Native's dev menu and the preview's side panel. */
export function listDevActions(controls) {
  const setServerBehavior = ({delayMs = 0, isFailing = false}) =>
    controls.setServerState({delayMs, isFailing});

  return [
    ...SCENARIOS.map(scenario => ({
      title: `Weather: ${scenario}`,
      run: () => controls.setServerState({scenario}),
    })),
    {title: 'Server: respond normally', run: () => setServerBehavior({})},
    {title: 'Server: delay 3 s', run: () => setServerBehavior({delayMs: 3000})},
    {title: 'Server: delay 12 s', run: () => setServerBehavior({delayMs: 12000})},
    {title: 'Server: respond 500', run: () => setServerBehavior({isFailing: true})},
    {title: 'Alerts: run the job', run: controls.runAlertJob},
    {title: 'Alerts: tap the latest push', run: controls.tapLatestPush},
    ...['succeed', 'cancel', 'fail', 'unreachable'].map(mode => ({
      title: `Billing: ${mode}`,
      run: () => controls.setBillingMode(mode),
    })),
    {title: 'Billing: lapse', run: controls.lapseSubscription},
    {title: 'Notifications: allow', run: () => controls.setPushPermission('granted')},
    {title: 'Notifications: deny', run: () => controls.setPushPermission('denied')},
    {title: 'Location: allow', run: () => controls.setLocationPermission('granted')},
    {title: 'Location: deny', run: () => controls.setLocationPermission('denied')},
  ];
}
