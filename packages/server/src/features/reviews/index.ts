import * as z from 'zod';

import {
  keySchema,
  pageQuerySchema,
  reviewEligibilitySchema,
  reviewInputSchema,
  reviewPageSchema,
  reviewSchema,
} from '@avdar/domain';

import type { Feature } from '../../context';
import { getUserId } from '../../http/access';
import { createReview } from './createReview';
import { getReviewEligibility } from './eligibility';
import { listReviews } from './listReviews';

const params = z.object({ id: keySchema });

export const registerReviewsFeature: Feature = (api, { database }) => {
  api.get(
    '/products/:id/reviews',
    {
      config: { access: 'public' },
      schema: {
        summary: "List a product's reviews, newest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: reviewPageSchema },
      },
    },
    request => listReviews(database, request.params.id, request.query),
  );

  api.get(
    '/products/:id/reviews/eligibility',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Check whether the customer may review a product',
        params,
        response: { 200: reviewEligibilitySchema },
      },
    },
    request =>
      getReviewEligibility(database, getUserId(request), request.params.id),
  );

  api.post(
    '/products/:id/reviews',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Review a delivered or picked-up product',
        params,
        body: reviewInputSchema,
        response: { 200: reviewSchema },
      },
    },
    request =>
      createReview(
        database,
        getUserId(request),
        request.params.id,
        request.body,
      ),
  );
};
