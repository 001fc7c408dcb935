import { useState } from 'react';

import { STATE_GROUPS } from './states/index';
import { VARIANTS } from './variants';

const getStateUrl = (state, variant) => `/gallery.html?${new URLSearchParams({ state, variant })}`;

/** Lists every state beside a phone-sized frame that shows the selected one. */
const GalleryIndex = () => {
  const [stateId, setStateId] = useState('sites-list');
  const [variantName, setVariantName] = useState('standard');

  const renderLink = (id) => (
    <a
      key={id}
      href={getStateUrl(id, variantName)}
      aria-current={id === stateId}
      onClick={(event) => {
        event.preventDefault();
        setStateId(id);
      }}
    >
      {id}
    </a>
  );

  return (
    <div className="gallery">
      <nav>
        <h1>Screen gallery</h1>
        {Object.entries(STATE_GROUPS).map(([title, states]) => (
          <section key={title}>
            <h2>{title}</h2>
            {Object.keys(states).map(renderLink)}
          </section>
        ))}
      </nav>
      <main>
        <select aria-label="Variant" onChange={(event) => setVariantName(event.target.value)}>
          {Object.keys(VARIANTS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <iframe
          title={stateId}
          src={getStateUrl(stateId, variantName)}
          {...VARIANTS[variantName].viewport}
        />
      </main>
    </div>
  );
};

export default GalleryIndex;
