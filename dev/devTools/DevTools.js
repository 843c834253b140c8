import {useEffect, useRef, useState} from 'react';
import {BRAND_MARK_PATH} from '@vitrina/contract';
import {getControls, setControls, watchValue} from '../standIns/controls.js';
import {LoginsCard} from './LoginsCard.js';
import {MailCard} from './MailCard.js';
import {PhoneCard} from './PhoneCard.js';
import {PlayerCard} from './PlayerCard.js';
import {PushCard} from './PushCard.js';

function BrandMark() {
    return (
        <svg className="brand-mark" viewBox="-20 -20 140 140" aria-hidden>
            <path d={BRAND_MARK_PATH} fillRule="evenodd" />
        </svg>
    );
}

function useControls() {
    const [controls, storeControls] = useState(getControls);

    useEffect(() => watchValue(getControls, storeControls), []);

    return controls;
}

export function DevTools({apiUrl}) {
    const controls = useControls();
    const appFrameRef = useRef(null);
    const getAppWindow = () => appFrameRef.current.contentWindow;
    const relaunchApp = () => getAppWindow().location.replace('/');

    return (
        <main>
            <div className="phone">
                <iframe ref={appFrameRef} src="/" title="The app" />
                {!controls.isForeground && (
                    <button className="home-screen" onClick={() => setControls({isForeground: true})}>
                        <BrandMark />
                        Return to Vitrina
                    </button>
                )}
            </div>
            <div className="panels">
                <header>
                    <BrandMark />
                    <h1>Vitrina dev tools</h1>
                    <a href="/">Open the app alone</a>
                </header>
                <div className="column">
                    <PlayerCard playerUrl={`${apiUrl}/player`} />
                    <MailCard />
                    <LoginsCard getAppWindow={getAppWindow} />
                </div>
                <div className="column">
                    <PhoneCard controls={controls} getAppWindow={getAppWindow} onRelaunch={relaunchApp} />
                    <PushCard apiUrl={apiUrl} getAppWindow={getAppWindow} onRelaunch={relaunchApp} />
                </div>
            </div>
        </main>
    );
}
