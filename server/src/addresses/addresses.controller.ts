import { Body, Controller, Post } from '@nestjs/common';
import { Returns } from '../common/route.decorators.js';
import { DatabaseService } from '../database/database.service.js';
import {
  AddressQuerySchema,
  AddressResultsSchema,
  type AddressQuery,
} from './addresses.schemas.js';
import { searchAddresses } from './search-addresses.js';

@Controller('address-searches')
export class AddressesController {
  constructor(private readonly database: DatabaseService) {}

  /** A POST, so that the text stays out of the URLs that proxies log. */
  @Post()
  @Returns(AddressResultsSchema)
  async searchAddresses(@Body({ schema: AddressQuerySchema }) { text }: AddressQuery) {
    return { addresses: await this.database.useConnection((db) => searchAddresses(db, text)) };
  }
}
