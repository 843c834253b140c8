import {Button, Row} from 'app/components';

/** @param {{links: {name: string, label: string, onPress: Function}[]}} props */
export function AuthLinks({links}) {
    return (
        <Row wrap gap="none" justify="center">
            {links.map(({name, ...link}) => (
                <Button key={name} small variant="link" role="link" color="textSecondary" {...link} testID={`sign-in-${name}`} />
            ))}
        </Row>
    );
}
