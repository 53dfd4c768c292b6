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
	`category` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_order` ON `expenses` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `expenses_totals` ON `expenses` (`date`,`category`,`amount_minor`);--> statement-breakpoint
CREATE TABLE `career_profiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`contact` text NOT NULL,
	`experience` text NOT NULL,
	`education` text NOT NULL,
	`skills` text NOT NULL
);
