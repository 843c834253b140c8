import {registerDashboardRoutes} from './routes.js';

export const dashboardFeature = {register: registerDashboardRoutes};
