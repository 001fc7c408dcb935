import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

const SwitchRow = ({ label, isChecked, onChange }) => (
  <label className="row">
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={isChecked}
      onChange={(event) => onChange(event.target.checked)}
    />
  </label>
);

/** Controls the stand-in platform through its control server at `url`. */
export const PlatformSection = ({ url }) => {
  const [state, setState] = useState(null);

  // The parent page sends the requests, because airplane mode cuts those of the app's frame.
  const sendRequest = useCallback(
    (command) =>
      window.parent
        .fetch(`${url}/?${new URLSearchParams(command)}`, { method: command ? 'POST' : 'GET' })
        .then((response) => response.json())
        .then(setState, () => setState(null)),
    [url],
  );

  useEffect(() => {
    sendRequest();
    const timerId = setInterval(() => sendRequest(), POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [sendRequest]);

  if (!state) return null;
  return (
    <section>
      <h2>Maker’s platform</h2>
      <p>A stand-in checks each commissioned device in, unless you make it stay silent.</p>
      <SwitchRow
        label="New devices stay silent"
        isChecked={state.areNewDevicesSilent}
        onChange={(silent) => sendRequest({ silent })}
      />
      {state.devices.map(({ id, label, siteName, isSilent }) => (
        <SwitchRow
          key={id}
          label={`Silence ${label}, ${siteName}`}
          isChecked={isSilent}
          onChange={(silent) => sendRequest({ silent, device: id })}
        />
      ))}
    </section>
  );
};
