import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../auth/public.decorator.js';
import { CONFIG, type Config } from '../config/config.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './relying-party.js';

/** The files from which iOS and Android learn that the app may use this domain's passkeys. */
@Controller('.well-known')
@ApiExcludeController()
export class AssociationController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  @Public()
  getAppleAssociation() {
    return buildAppleAssociation(this.config);
  }

  @Get('assetlinks.json')
  @Public()
  getAndroidAssetLinks() {
    return buildAndroidAssetLinks(this.config);
  }
}
