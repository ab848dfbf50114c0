import { Injectable } from '@nestjs/common';
import { getAreaSearchTerms } from '../../areas/area-search-terms';
import type { Queryable } from '../../database/queryable';
import type { PlanPublication } from '../plan-content';
import { formatMultirange, toOpenMinutes } from '../schedule/open-minutes';

// Six decimals of a degree are 11 cm; more digits would only enlarge the pins response.
const UPSERT_PLAN = `
  INSERT INTO plans (
    id, creator_id, published_at, status, title, category, language, body, recommendation,
    venue_name, website_url, address, area, lat, lon, price_min, price_max,
    open_minutes, open_weekdays, photo_keys, photos
  )
  VALUES (
    $1, $2, $3, 'published', $4, $5, $6, $7, $8,
    $9, $10, $11, $12, round($13, 6), round($14, 6), $15, $16,
    $17, $18, $19,
    (
      SELECT coalesce(jsonb_agg(photo), '[]')
      FROM (
        SELECT photo_key AS "photoKey", width, height, thumbhash
        FROM unnest($19::uuid[]) WITH ORDINALITY AS photo_keys (photo_key, photo_index)
        JOIN photos USING (photo_key)
        ORDER BY photo_index
      ) AS photo
    )
  )
  ON CONFLICT (id) DO UPDATE SET
    status = excluded.status, title = excluded.title, category = excluded.category,
    language = excluded.language, body = excluded.body, recommendation = excluded.recommendation,
    venue_name = excluded.venue_name, website_url = excluded.website_url,
    address = excluded.address, area = excluded.area, lat = excluded.lat, lon = excluded.lon,
    price_min = excluded.price_min, price_max = excluded.price_max,
    open_minutes = excluded.open_minutes, open_weekdays = excluded.open_weekdays,
    photo_keys = excluded.photo_keys, photos = excluded.photos`;

@Injectable()
export class LivePlansRepository {
  /** Locks the plan's row until the transaction ends. */
  async upsertPlan(
    transaction: Queryable,
    { planId, creatorId, content }: PlanPublication,
    publishedAt: Date,
  ): Promise<void> {
    const { openingHours } = content;
    const isVenue = openingHours.length > 0;
    await transaction.query(UPSERT_PLAN, [
      planId,
      creatorId,
      publishedAt,
      content.title,
      content.category,
      content.language,
      content.body,
      content.recommendation,
      content.venueName,
      content.websiteUrl,
      content.address,
      content.area,
      content.lat,
      content.lon,
      content.priceMin,
      content.priceMax,
      isVenue ? formatMultirange(toOpenMinutes(openingHours)) : null,
      isVenue ? [...new Set(openingHours.map((row) => row.weekday))] : null,
      content.photoKeys,
    ]);
  }

  async upsertSearchVector(
    transaction: Queryable,
    { planId, creatorId, content }: PlanPublication,
  ): Promise<void> {
    const { title, body, recommendation, venueName, address, area } = content;
    const searchTerms = [
      title,
      body,
      recommendation,
      venueName,
      address,
      ...getAreaSearchTerms(area),
    ];
    await transaction.query(
      `INSERT INTO plan_search_vectors (plan_id, search_vector)
       VALUES ($1, array_to_tsvector(split_search_words($2) || ('@' || $3::uuid)))
       ON CONFLICT (plan_id) DO UPDATE SET search_vector = excluded.search_vector`,
      [planId, searchTerms.join(' '), creatorId],
    );
  }

  async lockPlan(transaction: Queryable, planId: string): Promise<void> {
    await transaction.query('SELECT FROM plans WHERE id = $1 FOR NO KEY UPDATE', [planId]);
  }

  async archivePlan(transaction: Queryable, planId: string): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `UPDATE plans SET status = 'archived' WHERE id = $1 AND status = 'published'`,
      [planId],
    );
    return rowCount === 1;
  }

  async archiveCreatorPlans(transaction: Queryable, creatorId: string): Promise<void> {
    await transaction.query(
      `WITH archived_plans AS (
         UPDATE plans
         SET status = 'archived', body = '', recommendation = '', website_url = NULL,
           photo_keys = '{}', photos = '[]'
         WHERE creator_id = $1
         RETURNING id
       )
       DELETE FROM plan_search_vectors WHERE plan_id IN (SELECT id FROM archived_plans)`,
      [creatorId],
    );
  }
}
