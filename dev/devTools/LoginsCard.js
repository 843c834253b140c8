import {useState} from 'react';
import {TEST_LOGINS} from '../testLogins.js';
import {Card, Row} from './parts.js';

/** Returns false when the app shows no field with `testId`. */
function fillField(appWindow, testId, text) {
    const input = appWindow.document.querySelector(`[data-testid="${testId}"]`);

    if (input) {
        // React ignores an input event after a plain assignment to `value`, so this calls the prototype's setter.
        Reflect.set(appWindow.HTMLInputElement.prototype, 'value', text, input);
        input.dispatchEvent(new appWindow.Event('input', {bubbles: true}));
    }

    return input !== null;
}

export function LoginsCard({getAppWindow}) {
    const [isFormMissing, setIsFormMissing] = useState(false);

    function fillForm({email, password}) {
        setIsFormMissing(!(fillField(getAppWindow(), 'sign-in-email', email) && fillField(getAppWindow(), 'sign-in-password', password)));
    }

    return (
        <Card
            title="Test logins"
            action={
                <small>
                    Password <code>{TEST_LOGINS.operator.password}</code>
                </small>
            }>
            {Object.values(TEST_LOGINS).map((login) => (
                <Row key={login.email} label={login.email} description={login.description}>
                    <button onClick={() => fillForm(login)}>Fill in</button>
                </Row>
            ))}
            {isFormMissing && <p role="alert">Sign out in the app’s Settings first.</p>}
        </Card>
    );
}
