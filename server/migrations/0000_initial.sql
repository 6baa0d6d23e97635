CREATE TYPE "public"."code_purpose" AS ENUM('confirm_email', 'reset_password', 'invitation');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('applicant', 'student', 'advisor', 'instructor');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('draft', 'submitted', 'under_review', 'offered', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."enrollment_status" AS ENUM('pending', 'offered', 'confirmed', 'active', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."applicant_status" AS ENUM('not_started', 'draft', 'submitted', 'under_review', 'offered', 'confirmed', 'active', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."journey_step" AS ENUM('application', 'documents', 'aid', 'enrollment', 'orientation', 'first_class');--> statement-breakpoint
CREATE TYPE "public"."aid_status" AS ENUM('not_started', 'in_progress', 'awarded', 'denied');--> statement-breakpoint
CREATE TYPE "public"."event_kind" AS ENUM('class', 'live', 'personal', 'orientation');--> statement-breakpoint
CREATE TYPE "public"."deadline_link_type" AS ENUM('document', 'aid', 'application', 'enrollment', 'course');--> statement-breakpoint
CREATE TYPE "public"."document_removal" AS ENUM('deleted', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."document_status" AS ENUM('uploaded', 'under_review', 'accepted', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."breakout_mode" AS ENUM('auto', 'manual');--> statement-breakpoint
CREATE TYPE "public"."participant_status" AS ENUM('connected', 'disconnected', 'left', 'removed');--> statement-breakpoint
CREATE TYPE "public"."poll_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."conversation_type" AS ENUM('direct', 'group');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'gif');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('harassment', 'inappropriate', 'spam', 'safety', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'dismissed', 'removed');--> statement-breakpoint
CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"language" text NOT NULL,
	"invited_role" "user_role",
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "codes_email_purpose_unique" UNIQUE("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"legal_name" text,
	"preferred_name" text,
	"search_name" text DEFAULT '' NOT NULL,
	"public_search_name" text DEFAULT '' NOT NULL,
	"dob" date,
	"phone" text,
	"avatar_url" text,
	"language" text DEFAULT 'en' NOT NULL,
	"notify_deadlines" boolean DEFAULT true NOT NULL,
	"notify_messages" boolean DEFAULT true NOT NULL,
	"notify_live_sessions" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deactivated_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"status" "application_status" DEFAULT 'draft' NOT NULL,
	"program_id" uuid,
	"term_id" uuid,
	"highest_education" text,
	"school_name" text,
	"grad_year" integer,
	"submitted_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applications_submitted_has_program" CHECK ("applications"."submitted_at" is null or ("applications"."program_id" is not null and "applications"."term_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"application_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"program_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	"status" "enrollment_status" DEFAULT 'pending' NOT NULL,
	"offered_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	CONSTRAINT "enrollments_application_id_unique" UNIQUE("application_id")
);
--> statement-breakpoint
CREATE TABLE "applicant_counts" (
	"program_id" uuid,
	"term_id" uuid,
	"status" "applicant_status" NOT NULL,
	"step" "journey_step",
	"is_undecided" boolean NOT NULL,
	"is_idle" boolean NOT NULL,
	"is_overdue" boolean NOT NULL,
	"overdue_deadline_id" uuid,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applicant_name_words" (
	"user_id" uuid NOT NULL,
	"word" text collate "C" NOT NULL,
	"previous_word" text collate "C" NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	CONSTRAINT "applicant_name_words_user_id_word_pk" PRIMARY KEY("user_id","word")
);
--> statement-breakpoint
CREATE TABLE "applicant_progress" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	"program_id" uuid,
	"term_id" uuid,
	"status" "applicant_status" NOT NULL,
	"step" "journey_step",
	"is_undecided" boolean NOT NULL,
	"is_idle" boolean NOT NULL,
	"is_overdue" boolean NOT NULL,
	"overdue_deadline_id" uuid,
	"last_moved_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "aid_item_completions" (
	"application_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"done_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "aid_item_completions_application_id_item_id_pk" PRIMARY KEY("application_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "aid_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"title" jsonb NOT NULL,
	"document_type" text,
	"sort_index" integer NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "aid_items_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "aid_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"application_id" uuid NOT NULL,
	"status" "aid_status" NOT NULL,
	"aid_cents" integer,
	"tuition_cents" integer,
	CONSTRAINT "aid_records_application_id_unique" UNIQUE("application_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text,
	"kind" "event_kind" NOT NULL,
	"owner_id" uuid,
	"course_id" uuid,
	"term_id" uuid,
	"host_id" uuid,
	"host_email" text,
	"title" jsonb NOT NULL,
	"note" jsonb,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"planned_start_at" timestamp (3) with time zone,
	"planned_end_at" timestamp (3) with time zone,
	"live_room_id" uuid,
	"cancelled_at" timestamp (3) with time zone,
	"opened_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "events_key_unique" UNIQUE("key"),
	CONSTRAINT "events_live_room_id_unique" UNIQUE("live_room_id"),
	CONSTRAINT "events_end_after_start" CHECK ("events"."end_at" > "events"."start_at")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"name" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "holidays_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "colleges" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"support_email" text NOT NULL,
	"support_phone" text,
	"privacy_url" text NOT NULL,
	CONSTRAINT "colleges_single_row" CHECK ("colleges"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "course_members" (
	"course_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "course_members_course_id_user_id_pk" PRIMARY KEY("course_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"program_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	"code" text NOT NULL,
	"title" jsonb NOT NULL,
	"instructor_email" text,
	"instructor_id" uuid,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "courses_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "document_requirements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"program_id" uuid NOT NULL,
	"type" text NOT NULL,
	"label" jsonb NOT NULL,
	"guidance" jsonb NOT NULL,
	"required" boolean NOT NULL,
	"sort_index" integer NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "document_requirements_key_unique" UNIQUE("key"),
	CONSTRAINT "document_requirements_program_type_unique" UNIQUE("program_id","type")
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"name" jsonb NOT NULL,
	"degree" jsonb NOT NULL,
	"description" jsonb,
	"tuition_cents" integer NOT NULL,
	"sort_index" integer NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "programs_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"name" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"apply_by_date" date NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "terms_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "deadline_schedules" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"earliest_deadline_id" uuid,
	"earliest_due_at" timestamp (3) with time zone,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"has_changes" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deadline_states" (
	"user_id" uuid NOT NULL,
	"deadline_id" uuid NOT NULL,
	"extended_due_at" timestamp (3) with time zone,
	"extended_at" timestamp (3) with time zone,
	"reopened_at" timestamp (3) with time zone,
	"done_at" timestamp (3) with time zone,
	CONSTRAINT "deadline_states_user_id_deadline_id_pk" PRIMARY KEY("user_id","deadline_id")
);
--> statement-breakpoint
CREATE TABLE "deadlines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text,
	"user_id" uuid,
	"course_id" uuid,
	"term_id" uuid,
	"program_id" uuid,
	"title" jsonb NOT NULL,
	"link_type" "deadline_link_type" NOT NULL,
	"link_id" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"moved_due_at" timestamp (3) with time zone,
	"scheduled_at" timestamp (3) with time zone,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "deadlines_key_unique" UNIQUE("key"),
	CONSTRAINT "deadlines_one_audience" CHECK (num_nonnulls("deadlines"."user_id", "deadlines"."course_id", "deadlines"."term_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"requirement_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"is_requested" boolean DEFAULT true NOT NULL,
	"is_resent" boolean DEFAULT false NOT NULL,
	"is_received" boolean DEFAULT false NOT NULL,
	"upload_key" text,
	"file_key" text,
	"file_name" text,
	"mime_type" text,
	"size_bytes" integer,
	"page_count" integer,
	"photos" jsonb,
	"status" "document_status" NOT NULL,
	"reject_code" text,
	"reject_reason" text,
	"rejected_pages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"holder_id" uuid,
	"lease_expires_at" timestamp (3) with time zone,
	"decider_id" uuid,
	"removal" "document_removal",
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"review_started_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "documents_current_has_file" CHECK (not "documents"."is_current" or "documents"."file_name" is null or "documents"."file_key" is not null)
);
--> statement-breakpoint
CREATE TABLE "queue_counts" (
	"requirement_id" uuid PRIMARY KEY NOT NULL,
	"waiting_count" integer NOT NULL,
	"resent_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unreferenced_files" (
	"file_key" text PRIMARY KEY NOT NULL,
	"erase_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"result" jsonb,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "breakout_rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"live_room_id" uuid NOT NULL,
	"number" integer NOT NULL,
	CONSTRAINT "breakout_rooms_number_unique" UNIQUE("live_room_id","number")
);
--> statement-breakpoint
CREATE TABLE "live_messages" (
	"live_room_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"breakout_room_id" uuid,
	"is_announcement" boolean NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "live_messages_live_room_id_sequence_pk" PRIMARY KEY("live_room_id","sequence"),
	CONSTRAINT "live_messages_client_id_unique" UNIQUE("sender_id","live_room_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "live_participants" (
	"live_room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "participant_status" NOT NULL,
	"socket_id" text NOT NULL,
	"breakout_room_id" uuid,
	"is_mic_on" boolean NOT NULL,
	"is_camera_on" boolean NOT NULL,
	"join_sequence" integer NOT NULL,
	"hand_sequence" integer,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "live_participants_live_room_id_user_id_pk" PRIMARY KEY("live_room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "live_rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"is_active" boolean DEFAULT false NOT NULL,
	"breakout_mode" "breakout_mode"
);
--> statement-breakpoint
CREATE TABLE "poll_votes" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"option_index" integer NOT NULL,
	CONSTRAINT "poll_votes_poll_id_user_id_pk" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"live_room_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"question" text NOT NULL,
	"options" text[] NOT NULL,
	"status" "poll_status" DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_leases" (
	"live_room_id" uuid PRIMARY KEY NOT NULL,
	"server_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"delivered_sequence" integer DEFAULT 0 NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	"left_at" timestamp (3) with time zone,
	CONSTRAINT "conversation_members_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "conversation_type" NOT NULL,
	"title" text,
	"direct_key" text,
	"sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_direct_key_unique" UNIQUE("direct_key")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid,
	"client_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deleted_sequence" integer,
	CONSTRAINT "messages_sequence_unique" UNIQUE("conversation_id","sequence"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("sender_id","conversation_id","client_id"),
	CONSTRAINT "messages_deleted_has_no_body" CHECK ("messages"."deleted_at" is null or "messages"."body" = '')
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" "report_reason" NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	CONSTRAINT "reports_message_reporter_unique" UNIQUE("message_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subject_id" uuid,
	"kind" text NOT NULL,
	"link" text NOT NULL,
	"params" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"mail_at" timestamp (3) with time zone,
	"mail_failure_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applicant_name_words" ADD CONSTRAINT "applicant_name_words_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applicant_progress" ADD CONSTRAINT "applicant_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aid_item_completions" ADD CONSTRAINT "aid_item_completions_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aid_item_completions" ADD CONSTRAINT "aid_item_completions_item_id_aid_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."aid_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aid_records" ADD CONSTRAINT "aid_records_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_members" ADD CONSTRAINT "course_members_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_members" ADD CONSTRAINT "course_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_instructor_id_users_id_fk" FOREIGN KEY ("instructor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requirements" ADD CONSTRAINT "document_requirements_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadline_schedules" ADD CONSTRAINT "deadline_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadline_states" ADD CONSTRAINT "deadline_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadline_states" ADD CONSTRAINT "deadline_states_deadline_id_deadlines_id_fk" FOREIGN KEY ("deadline_id") REFERENCES "public"."deadlines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadlines" ADD CONSTRAINT "deadlines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadlines" ADD CONSTRAINT "deadlines_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadlines" ADD CONSTRAINT "deadlines_term_id_terms_id_fk" FOREIGN KEY ("term_id") REFERENCES "public"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadlines" ADD CONSTRAINT "deadlines_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_requirement_id_document_requirements_id_fk" FOREIGN KEY ("requirement_id") REFERENCES "public"."document_requirements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_holder_id_users_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_decider_id_users_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_counts" ADD CONSTRAINT "queue_counts_requirement_id_document_requirements_id_fk" FOREIGN KEY ("requirement_id") REFERENCES "public"."document_requirements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breakout_rooms" ADD CONSTRAINT "breakout_rooms_live_room_id_live_rooms_id_fk" FOREIGN KEY ("live_room_id") REFERENCES "public"."live_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_messages" ADD CONSTRAINT "live_messages_live_room_id_live_rooms_id_fk" FOREIGN KEY ("live_room_id") REFERENCES "public"."live_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_messages" ADD CONSTRAINT "live_messages_breakout_room_id_breakout_rooms_id_fk" FOREIGN KEY ("breakout_room_id") REFERENCES "public"."breakout_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_messages" ADD CONSTRAINT "live_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_participants" ADD CONSTRAINT "live_participants_live_room_id_live_rooms_id_fk" FOREIGN KEY ("live_room_id") REFERENCES "public"."live_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_participants" ADD CONSTRAINT "live_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_participants" ADD CONSTRAINT "live_participants_breakout_room_id_breakout_rooms_id_fk" FOREIGN KEY ("breakout_room_id") REFERENCES "public"."breakout_rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_rooms" ADD CONSTRAINT "live_rooms_id_events_live_room_id_fk" FOREIGN KEY ("id") REFERENCES "public"."events"("live_room_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_votes" ADD CONSTRAINT "poll_votes_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_votes" ADD CONSTRAINT "poll_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_live_room_id_live_rooms_id_fk" FOREIGN KEY ("live_room_id") REFERENCES "public"."live_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "users_staff_search_name_index" ON "users" USING gin (to_tsvector('simple', "public_search_name")) WHERE "users"."role" in ('advisor', 'instructor');--> statement-breakpoint
CREATE INDEX "users_search_name_index" ON "users" USING gin (to_tsvector('simple', "search_name"));--> statement-breakpoint
CREATE INDEX "activity_user_id_id_index" ON "activity" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "activity_actor_id_index" ON "activity" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_current_index" ON "applications" USING btree ("user_id") WHERE "applications"."is_current";--> statement-breakpoint
CREATE INDEX "applications_user_id_index" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_status_term_id_index" ON "applications" USING btree ("status","term_id");--> statement-breakpoint
CREATE INDEX "enrollments_user_id_index" ON "enrollments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "enrollments_status_term_id_index" ON "enrollments" USING btree ("status","term_id");--> statement-breakpoint
CREATE INDEX "applicant_name_words_search_index" ON "applicant_name_words" USING btree ("word","sort_name","user_id","previous_word");--> statement-breakpoint
CREATE INDEX "applicant_progress_sort_name_user_id_index" ON "applicant_progress" USING btree ("sort_name","user_id");--> statement-breakpoint
CREATE INDEX "applicant_progress_step_sort_name_user_id_index" ON "applicant_progress" USING btree ("step","sort_name","user_id");--> statement-breakpoint
CREATE INDEX "applicant_progress_status_sort_name_user_id_index" ON "applicant_progress" USING btree ("status","sort_name","user_id");--> statement-breakpoint
CREATE INDEX "applicant_progress_program_id_sort_name_user_id_index" ON "applicant_progress" USING btree ("program_id","sort_name","user_id");--> statement-breakpoint
CREATE INDEX "applicant_progress_undecided_index" ON "applicant_progress" USING btree ("sort_name","user_id") WHERE "applicant_progress"."is_undecided";--> statement-breakpoint
CREATE INDEX "applicant_progress_overdue_index" ON "applicant_progress" USING btree ("sort_name","user_id") WHERE "applicant_progress"."is_overdue";--> statement-breakpoint
CREATE INDEX "applicant_progress_idle_index" ON "applicant_progress" USING btree ("sort_name","user_id") WHERE "applicant_progress"."is_idle";--> statement-breakpoint
CREATE INDEX "applicant_progress_expires_at_index" ON "applicant_progress" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "events_owner_id_end_at_index" ON "events" USING btree ("owner_id","end_at");--> statement-breakpoint
CREATE INDEX "events_course_id_end_at_index" ON "events" USING btree ("course_id","end_at");--> statement-breakpoint
CREATE INDEX "events_term_id_end_at_index" ON "events" USING btree ("term_id","end_at");--> statement-breakpoint
CREATE INDEX "events_host_id_end_at_index" ON "events" USING btree ("host_id","end_at");--> statement-breakpoint
CREATE INDEX "course_members_user_id_index" ON "course_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "courses_program_id_term_id_index" ON "courses" USING btree ("program_id","term_id");--> statement-breakpoint
CREATE INDEX "courses_instructor_id_index" ON "courses" USING btree ("instructor_id");--> statement-breakpoint
CREATE INDEX "deadline_schedules_earliest_due_at_index" ON "deadline_schedules" USING btree ("earliest_due_at");--> statement-breakpoint
CREATE INDEX "deadline_schedules_valid_until_index" ON "deadline_schedules" USING btree ("valid_until");--> statement-breakpoint
CREATE INDEX "deadline_states_deadline_id_index" ON "deadline_states" USING btree ("deadline_id");--> statement-breakpoint
CREATE INDEX "deadlines_user_id_index" ON "deadlines" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deadlines_course_id_index" ON "deadlines" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "deadlines_term_id_index" ON "deadlines" USING btree ("term_id");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_current_index" ON "documents" USING btree ("user_id","requirement_id") WHERE "documents"."is_current";--> statement-breakpoint
CREATE INDEX "documents_user_id_requirement_id_version_index" ON "documents" USING btree ("user_id","requirement_id","version");--> statement-breakpoint
CREATE INDEX "documents_holder_id_index" ON "documents" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "documents_decider_id_index" ON "documents" USING btree ("decider_id");--> statement-breakpoint
CREATE INDEX "documents_queue_index" ON "documents" USING btree ("uploaded_at","id") WHERE "documents"."is_current" and "documents"."is_requested" and "documents"."status" in ('uploaded', 'under_review');--> statement-breakpoint
CREATE INDEX "documents_queue_requirement_index" ON "documents" USING btree ("requirement_id","uploaded_at","id") WHERE "documents"."is_current" and "documents"."is_requested" and "documents"."status" in ('uploaded', 'under_review');--> statement-breakpoint
CREATE INDEX "documents_queue_resent_index" ON "documents" USING btree ("uploaded_at","id") WHERE "documents"."is_current" and "documents"."is_requested" and "documents"."status" in ('uploaded', 'under_review') and "documents"."is_resent";--> statement-breakpoint
CREATE INDEX "unreferenced_files_erase_at_index" ON "unreferenced_files" USING btree ("erase_at");--> statement-breakpoint
CREATE INDEX "live_messages_breakout_room_id_index" ON "live_messages" USING btree ("breakout_room_id");--> statement-breakpoint
CREATE INDEX "live_participants_user_id_index" ON "live_participants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "live_participants_breakout_room_id_index" ON "live_participants" USING btree ("breakout_room_id");--> statement-breakpoint
CREATE INDEX "live_rooms_is_active_index" ON "live_rooms" USING btree ("is_active");--> statement-breakpoint
CREATE INDEX "poll_votes_user_id_index" ON "poll_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "polls_live_room_id_index" ON "polls" USING btree ("live_room_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "conversation_members_user_id_index" ON "conversation_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_deletions_index" ON "messages" USING btree ("conversation_id","deleted_sequence") WHERE "messages"."deleted_sequence" is not null;--> statement-breakpoint
CREATE INDEX "reports_status_created_at_id_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_decided_by_index" ON "reports" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_id_index" ON "notices" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notices_subject_index" ON "notices" USING btree ("subject_id") WHERE "notices"."subject_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notices_key_index" ON "notices" USING btree ("user_id","key") WHERE "notices"."key" is not null;--> statement-breakpoint
CREATE INDEX "notices_mail_index" ON "notices" USING btree ("mail_at") WHERE "notices"."mail_at" is not null;