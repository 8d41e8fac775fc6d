import { sql } from "kysely";
import type { Migration } from "kysely/migration";

export const createTables: Migration = {
  async up(database) {
    await sql`
      create table subscriptions (
        id uuid primary key default gen_random_uuid(),
        first_period_start timestamptz not null default now(),
        period_index integer not null default 0,
        used_count integer not null default 0 check (used_count >= 0)
      );

      create table subscription_keys (
        key text primary key,
        subscription_id uuid not null references subscriptions
      );

      create table users (
        id uuid primary key,
        subscription_id uuid not null references subscriptions,
        receipt jsonb not null,
        plan text not null,
        period_end timestamptz not null,
        is_active boolean not null,
        verified_at timestamptz not null
      );

      create table assist_jobs (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        subscription_id uuid not null references subscriptions,
        idempotency_key text not null,
        request_hash text not null,
        mode text not null,
        prompt text not null default '',
        preset text,
        aspect_ratio double precision not null,
        status text not null default 'pending'
          check (status in ('pending', 'done', 'blocked', 'failed')),
        charged_period_index integer,
        is_downloaded boolean not null default false,
        created_at timestamptz not null default now(),
        unique (user_id, idempotency_key)
      );
      create index on assist_jobs (subscription_id) where status = 'pending';

      create table uploads (
        job_id uuid primary key references assist_jobs on delete cascade,
        image bytea not null
      );

      create table results (
        job_id uuid primary key references assist_jobs on delete cascade,
        image bytea not null,
        created_at timestamptz not null default now()
      );
      create index on results (created_at);

      create table canceled_requests (
        user_id uuid not null references users on delete cascade,
        idempotency_key text not null,
        created_at timestamptz not null default now(),
        primary key (user_id, idempotency_key)
      );

      -- It has no foreign keys: an image outlives its job, and a reporter need not be a subscriber.
      create table reports (
        id uuid primary key default gen_random_uuid(),
        sequence_number integer generated always as identity unique,
        job_id uuid not null,
        user_id uuid not null,
        reason text not null,
        note text not null,
        created_at timestamptz not null default now(),
        resolved_at timestamptz
      );
      create index on reports (job_id);
      create index on reports (user_id);
      create index on reports (sequence_number) where resolved_at is null;

      create unlogged table rate_limits (
        key varchar(255) primary key,
        points integer not null default 0,
        expire bigint
      );
    `.execute(database);
  },
};
