import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import { ACCOUNTS } from '../seed/accounts';
import { SAMPLE_PHOTOS } from '../seed/photos';
import { REJECTED_SERIAL, UNUSED_SERIALS } from '../seed/serials';
import { getControls, previewCommands, subscribeToControls, updateControls } from './controls';
import { PlatformSection } from './PlatformSection';

const EQUIPMENT_NAMES = {
  gateway: 'Gateway',
  controller: 'Controller',
  thermostat: 'Thermostat',
  refrigeration_unit: 'Refrigeration unit',
  temp_sensor: 'Sensor',
};

const PERMISSION_NAMES = { granted: 'Allowed', undetermined: 'Not asked yet', denied: 'Denied' };

const SelectRow = ({ label, value, options, onChange }) => (
  <label className="row">
    {label}
    <select value={value} onChange={(event) => onChange(event.target.value)}>
      {options.map(([optionValue, name]) => (
        <option key={optionValue} value={optionValue}>
          {name}
        </option>
      ))}
    </select>
  </label>
);

const BarcodeButton = ({ name, serial, onClick }) => (
  <button type="button" className="barcode" onClick={onClick}>
    {name}
    <code>{serial}</code>
  </button>
);

const BarcodeSection = ({ barcode, usedSerialCounts }) => (
  <section>
    <h2>Barcodes</h2>
    <p role="status">
      {barcode
        ? `${barcode.data} is in front of the camera. Tap Scan barcode in the app.`
        : 'Choose a label to hold in front of the camera. Each click gives a new serial.'}
    </p>
    <div className="barcodes">
      {Object.entries(EQUIPMENT_NAMES).map(([equipmentType, name]) => {
        const usedCount = usedSerialCounts[equipmentType] ?? 0;
        const serials = UNUSED_SERIALS[equipmentType];
        const serial = serials[usedCount % serials.length];
        const handleClick = () => {
          updateControls({
            usedSerialCounts: { ...usedSerialCounts, [equipmentType]: usedCount + 1 },
          });
          previewCommands.showBarcode(serial);
        };
        return <BarcodeButton key={name} name={name} serial={serial} onClick={handleClick} />;
      })}
      <BarcodeButton
        name="Not in the registry"
        serial={REJECTED_SERIAL}
        onClick={() => previewCommands.showBarcode(REJECTED_SERIAL)}
      />
    </div>
  </section>
);

const LoginSection = ({ backOfficeUrl }) => (
  <section>
    <h2>Test logins</h2>
    <p>
      The password is <code>{ACCOUNTS.technician.password}</code>. Reviewers and admins sign in to
      the{' '}
      <a href={backOfficeUrl} target="_blank" rel="noreferrer">
        back office
      </a>
      .
    </p>
    <dl>
      {Object.values(ACCOUNTS).map(({ email, description }) => (
        <div key={email}>
          <dt>
            <code>{email}</code>
          </dt>
          <dd>{description}</dd>
        </div>
      ))}
    </dl>
  </section>
);

const ControlPanel = ({ backOfficeUrl, platformUrl }) => {
  const controls = useSyncExternalStore(subscribeToControls, getControls);

  return (
    <>
      <section>
        <h2>Phone</h2>
        <label className="row">
          Airplane mode
          <input
            type="checkbox"
            role="switch"
            checked={controls.isAirplaneMode}
            onChange={(event) => previewCommands.setAirplaneMode(event.target.checked)}
          />
        </label>
        <SelectRow
          label="Camera permission"
          value={controls.cameraPermission}
          options={Object.entries(PERMISSION_NAMES)}
          onChange={previewCommands.setCameraPermission}
        />
        <SelectRow
          label="The camera sees"
          value={controls.photoId ?? SAMPLE_PHOTOS[0].id}
          options={SAMPLE_PHOTOS.map(({ id, label }) => [id, label])}
          onChange={previewCommands.selectPhoto}
        />
      </section>
      <BarcodeSection barcode={controls.barcode} usedSerialCounts={controls.usedSerialCounts} />
      {platformUrl && <PlatformSection url={platformUrl} />}
      <LoginSection backOfficeUrl={backOfficeUrl} />
    </>
  );
};

/** Renders the panel into dev.html when that page embeds the app in its frame. */
export function mountControlPanel({ backOfficeUrl, platformUrl }) {
  const slot = window.parent.document.getElementById('controls');
  if (!slot) return;
  // The slot outlives a reload of the frame, so each load gets a container of its own.
  const container = slot.ownerDocument.createElement('div');
  slot.replaceChildren(container);
  createRoot(container).render(
    <ControlPanel backOfficeUrl={backOfficeUrl} platformUrl={platformUrl} />,
  );
}
