import type { AppConfig } from './config/AppConfig';
import type { Database } from './db/Database';
import type { SmsSender } from './sms/SmsSender';

export interface AppDependencies {
  database: Database;
  smsSender: SmsSender;
  config: AppConfig;
}
