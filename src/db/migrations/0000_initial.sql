CREATE TABLE `history_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`mini_app_id` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`result` text NOT NULL,
	`attachment_name` text,
	`stored_file` text,
	`is_deleted` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `history_entries_created_at` ON `history_entries` (`created_at`);--> statement-breakpoint
CREATE TABLE `portfolio_profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`headline` text NOT NULL,
	`about` text NOT NULL,
	`email` text NOT NULL,
	`link` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `portfolio_projects` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`link` text NOT NULL,
	`images` text NOT NULL,
	`position` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`due_date` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`repeat` text NOT NULL,
	`paid` integer NOT NULL,
	`predecessor_id` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bills_predecessorId_unique` ON `bills` (`predecessor_id`);--> statement-breakpoint
CREATE INDEX `bills_due` ON `bills` (`paid`,`due_date`);--> statement-breakpoint
CREATE TABLE `budgets` (
	`category` text NOT NULL,
	`month` text NOT NULL,
	`limit_minor` integer NOT NULL,
	PRIMARY KEY(`category`, `month`)
);
--> statement-breakpoint
CREATE TABLE `expense_categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expense_ledger` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`ledger_amount_minor` integer,
	`rate` text,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	`import_key` text
);
--> statement-breakpoint
CREATE INDEX `expenses_order` ON `expenses` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `expenses_totals` ON `expenses` (`date`,`category`,`ledger_amount_minor`);--> statement-breakpoint
CREATE INDEX `expenses_pending` ON `expenses` (`date`,`currency`) WHERE ledger_amount_minor is null;--> statement-breakpoint
CREATE TABLE `holdings` (
	`id` text PRIMARY KEY NOT NULL,
	`symbol` text NOT NULL,
	`kind` text NOT NULL,
	`quantity` text NOT NULL,
	`cost_basis_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`last_price` text,
	`price_currency` text,
	`price_at` integer,
	`price_checked_at` integer,
	`has_live_price` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `portfolio_snapshots` (
	`date` text PRIMARY KEY NOT NULL,
	`value_minor` integer NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meditation_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`practice_id` text NOT NULL,
	`date` text NOT NULL,
	`started_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`is_finished` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meditation_sessions_order` ON `meditation_sessions` (`date`,`started_at`);--> statement-breakpoint
CREATE TABLE `step_counter_readings` (
	`id` integer PRIMARY KEY NOT NULL,
	`counter` integer NOT NULL,
	`boot_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `step_days` (
	`date` text PRIMARY KEY NOT NULL,
	`steps` integer NOT NULL,
	`goal` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sleep_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`bed_at` integer NOT NULL,
	`wake_at` integer NOT NULL,
	`quality` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleep_logs_order` ON `sleep_logs` (`date`,`wake_at`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`title` text NOT NULL,
	`items` text NOT NULL,
	`kcal` integer NOT NULL,
	`protein` integer NOT NULL,
	`carb` integer NOT NULL,
	`fat` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meals_order` ON `meals` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `vitals` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`value` text NOT NULL,
	`unit` text NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vitals_order` ON `vitals` (`type`,`at`);--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`mood` integer NOT NULL,
	`text` text NOT NULL,
	`ai_insight` text,
	`needs_help` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_entries_order` ON `journal_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `medical_records` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`file_key` text NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`encryption_key` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `medical_records_order` ON `medical_records` (`date`,`id`);--> statement-breakpoint
CREATE TABLE `drinks` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`at` integer NOT NULL,
	`amount_ml` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drinks_order` ON `drinks` (`date`,`at`);--> statement-breakpoint
CREATE TABLE `flashcards` (
	`id` text PRIMARY KEY NOT NULL,
	`deck_id` text NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`guid` text,
	`memory` text,
	`due_at` integer,
	`first_review_date` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flashcards_deck` ON `flashcards` (`deck_id`);--> statement-breakpoint
CREATE INDEX `flashcards_due` ON `flashcards` (`deck_id`,`due_at`);--> statement-breakpoint
CREATE INDEX `flashcards_first_review` ON `flashcards` (`deck_id`,`first_review_date`);--> statement-breakpoint
CREATE TABLE `flashcard_decks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `language_words` (
	`course` text NOT NULL,
	`word_id` text NOT NULL,
	`memory` text NOT NULL,
	PRIMARY KEY(`course`, `word_id`)
);
--> statement-breakpoint
CREATE TABLE `language_quiz_results` (
	`id` integer PRIMARY KEY NOT NULL,
	`course` text NOT NULL,
	`lesson_id` text,
	`date` text NOT NULL,
	`score_percent` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`repeat` text NOT NULL,
	`remind_days_before` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `focus_sessions` (
	`ended_at` integer PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`duration_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `focus_sessions_date` ON `focus_sessions` (`date`);--> statement-breakpoint
CREATE TABLE `focus_timer` (
	`id` integer PRIMARY KEY NOT NULL,
	`phase` text NOT NULL,
	`round_count` integer NOT NULL,
	`duration_ms` integer,
	`ends_at` integer,
	`remaining_ms` integer,
	`work_minutes` integer NOT NULL,
	`short_break_minutes` integer NOT NULL,
	`long_break_minutes` integer NOT NULL,
	`rounds_per_cycle` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habit_checkins` (
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`habit_id`, `date`),
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`target_days` text NOT NULL,
	`reminder_time` text,
	`created_on` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `note_cursors` (
	`owner_id` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `note_history` (
	`id` integer PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`note_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `note_history_note` ON `note_history` (`owner_id`,`note_id`);--> statement-breakpoint
CREATE TABLE `notes` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_state` text NOT NULL,
	`is_local_version` integer NOT NULL,
	`tags` text NOT NULL,
	`body` text NOT NULL,
	`search_text` text NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `notes_order` ON `notes` (`owner_id`,`deleted`,`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `notes_sync_state` ON `notes` (`owner_id`,`sync_state`);--> statement-breakpoint
CREATE TABLE `shopping_items` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`name` text NOT NULL,
	`quantity` text NOT NULL,
	`is_checked` integer NOT NULL,
	`created_at` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `shopping_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shopping_items_list` ON `shopping_items` (`list_id`);--> statement-breakpoint
CREATE TABLE `shopping_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shopping_products` (
	`search_text` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`use_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`project` text NOT NULL,
	`title` text NOT NULL,
	`due_at` text,
	`has_reminder` integer NOT NULL,
	`done` integer NOT NULL,
	`done_at` integer,
	`priority` integer NOT NULL,
	`created_at` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_due` ON `tasks` (`done`,`due_at`);--> statement-breakpoint
CREATE TABLE `totp_accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`issuer` text NOT NULL,
	`label` text NOT NULL,
	`secret_ref` text NOT NULL,
	`algorithm` text NOT NULL,
	`digits` integer NOT NULL,
	`period` integer NOT NULL,
	`counter` integer
);
--> statement-breakpoint
CREATE TABLE `vault_files` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`local_path` text NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `credentials` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`site` text NOT NULL,
	`username` text NOT NULL,
	`secret_ref` text NOT NULL,
	`fingerprint` text NOT NULL,
	`is_weak` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scans` (
	`id` text PRIMARY KEY NOT NULL,
	`format` text NOT NULL,
	`text` text NOT NULL,
	`search_text` text NOT NULL,
	`scanned_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `scans_scanned_at` ON `scans` (`scanned_at`);--> statement-breakpoint
CREATE TABLE `speed_results` (
	`id` text PRIMARY KEY NOT NULL,
	`ping_ms` real NOT NULL,
	`jitter_ms` real NOT NULL,
	`download_mbps` real NOT NULL,
	`upload_mbps` real NOT NULL,
	`tested_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `career_profiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`contact` text NOT NULL,
	`experience` text NOT NULL,
	`education` text NOT NULL,
	`skills` text NOT NULL
);
