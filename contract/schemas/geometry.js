import {z} from 'zod';
import {MAX_INSET_SUM} from '../geometry.js';

// 0.9 + 0.05 exceeds 0.95 in floating point.
const SUM_TOLERANCE = 1e-9;

function createFractionSchema(max) {
    const error = ({input}) => `must be between 0 and ${max}, got ${input}`;

    return z.number().min(0, {error, abort: true}).max(max, {error, abort: true});
}

function createSumCheck(edge, oppositeEdge) {
    return z.refine((insets) => insets[edge] + insets[oppositeEdge] <= MAX_INSET_SUM + SUM_TOLERANCE, {
        error: ({input}) =>
            `${edge} and ${oppositeEdge} must sum to at most ${MAX_INSET_SUM}, got ${input[edge]} and ${input[oppositeEdge]}`,
    });
}

const insetSchema = createFractionSchema(MAX_INSET_SUM).default(0);

export const insetsSchema = z
    .object({top: insetSchema, right: insetSchema, bottom: insetSchema, left: insetSchema})
    .check(createSumCheck('top', 'bottom'), createSumCheck('left', 'right'));

export const focalPointSchema = z.object({x: createFractionSchema(1), y: createFractionSchema(1)});
