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
CREATE TABLE `career_profiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`contact` text NOT NULL,
	`experience` text NOT NULL,
	`education` text NOT NULL,
	`skills` text NOT NULL
);
