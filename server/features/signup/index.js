import {registerSignupRoutes} from './routes.js';

export const signupFeature = {register: registerSignupRoutes};
