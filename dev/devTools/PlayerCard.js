import {useState} from 'react';
import {ROTATIONS} from '@vitrina/contract';
import {Card, Choice, Row} from './parts.js';

const MOUNTING_OPTIONS = ROTATIONS.map((degrees) => [degrees, `${degrees}°`]);

export function PlayerCard({playerUrl}) {
    const [mountingDegrees, setMountingDegrees] = useState(0);

    return (
        <Card title="Player" action={<a href={playerUrl}>Open the player alone</a>}>
            <div className="tv" data-portrait={mountingDegrees % 180 !== 0} style={{rotate: `${-mountingDegrees}deg`}}>
                <iframe src={playerUrl} title="The player" allow="autoplay; screen-wake-lock" />
            </div>
            <Row label="Mounting" description="Turns the TV anticlockwise">
                <Choice options={MOUNTING_OPTIONS} value={mountingDegrees} onChange={setMountingDegrees} />
            </Row>
        </Card>
    );
}
