import {registerConfirmationPage} from './confirmationPage.js';
import {addEmailMailTypes} from './mails.js';
import {registerEmailRoutes} from './routes.js';

export const emailAddressesFeature = {
    async register(app, context) {
        addEmailMailTypes(context);
        registerEmailRoutes(app, context);
        app.register(registerConfirmationPage, context);
    },
};
