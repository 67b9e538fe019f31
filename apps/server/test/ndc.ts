// The same two offers, Beijing to Shanghai on 4 March 2027, as each version of NDC words them: ZH1501, which Air China
// flies, in economy, and a connection through Qingdao in business.
const tag = (name: string, ...content: (string | number)[]) => `<${name}>${content.join('')}</${name.split(' ')[0]}>`;
const list = (name: string, items: string[]) => tag(`${name}List`, ...items.map((item) => tag(name, item)));

const SEGMENTS = [
  { id: 'S1', carrier: 'ZH', number: '1501', operator: 'CA', from: 'PEK', to: 'SHA', leaves: '08:00', lands: '10:10' },
  { id: 'S2', carrier: 'SC', number: '0465', operator: 'SC', from: 'PEK', to: 'TAO', leaves: '09:00', lands: '10:30' },
  { id: 'S3', carrier: 'SC', number: '4661', operator: 'SC', from: 'TAO', to: 'PVG', leaves: '12:00', lands: '13:35' },
];

const OFFERS = [
  { id: 'A', segments: ['S1'], total: '1190', cabin: 'Economy', refundable: false },
  { id: 'B', segments: ['S2', 'S3'], total: '3400.5', cabin: 'BUSINESS', refundable: true },
];

const end17 = (name: string, code: string, time: string) =>
  tag(name, tag('AirportCode', code), tag('Date', '2027-03-04'), tag('Time', time));

const v17 = tag(
  'n:AirShoppingRS xmlns:n="urn:ndc"',
  tag(
    'OffersGroup',
    tag(
      'AirlineOffers',
      ...OFFERS.map(
        ({ id, total, cabin, refundable }) => `
    <Offer><OfferItem>
      <TotalPriceDetail><TotalAmount>
        <DetailCurrencyPrice><Total Code="CNY">${total}</Total></DetailCurrencyPrice>
      </TotalAmount></TotalPriceDetail>
      <Service><FlightRefs>${id}</FlightRefs></Service>
      <Service><ServiceDefinitionRef>D</ServiceDefinitionRef></Service>
      <FareDetail><FareComponent>
        <FareBasis><CabinType><CabinTypeName>${cabin}</CabinTypeName></CabinType></FareBasis>
        <FareRules><Penalty RefundableInd="${refundable}"/></FareRules>
      </FareComponent></FareDetail>
    </OfferItem></Offer>`,
      ),
    ),
  ),
  tag(
    'DataLists',
    `<BaggageAllowanceList><BaggageAllowance BaggageAllowanceID="G">
      <BaggageCategory>Checked</BaggageCategory>
      <WeightAllowance><MaximumWeight><Value>20</Value><UOM>K</UOM></MaximumWeight></WeightAllowance>
    </BaggageAllowance></BaggageAllowanceList>
    <ServiceDefinitionList>
      <ServiceDefinition ServiceDefinitionID="D"><BaggageAllowanceRef>G</BaggageAllowanceRef></ServiceDefinition>
    </ServiceDefinitionList>`,
    tag(
      'FlightList',
      ...OFFERS.map(({ id, segments }) =>
        tag(`Flight FlightKey="${id}"`, tag('SegmentReferences', segments.join(' '))),
      ),
    ),
    tag(
      'FlightSegmentList',
      ...SEGMENTS.map(
        ({ id, carrier, number, operator, from, to, leaves, lands }) => `
      <FlightSegment SegmentKey="${id}">
        ${end17('Departure', from, leaves)}${end17('Arrival', to, lands)}
        <MarketingCarrier><AirlineID>${carrier}</AirlineID><FlightNumber>${number}</FlightNumber></MarketingCarrier>
        <OperatingCarrier><AirlineID>${operator}</AirlineID></OperatingCarrier>
      </FlightSegment>`,
      ),
    ),
  ),
);

const end = (name: string, code: string, time: string) =>
  tag(name, tag('AircraftScheduledDateTime', `2027-03-04T${time}:00`), tag('IATA_LocationCode', code));

const ends = ({ from, to, leaves, lands }: (typeof SEGMENTS)[number]) =>
  end('Arrival', to, lands) + end('Dep', from, leaves);

const marketed = ({ carrier, number }: (typeof SEGMENTS)[number]) =>
  tag('CarrierDesigCode', carrier) + tag('MarketingCarrierFlightNumberText', number);

const offerSince19 = ({ total, cabin, refundable }: (typeof OFFERS)[number], link: string) => `
  <Offer>
    <BaggageAllowance><BaggageAllowanceRefID>G</BaggageAllowanceRefID></BaggageAllowance>
    <OfferItem>
      <CancelRestrictions><AllowedModificationInd>${refundable}</AllowedModificationInd></CancelRestrictions>
      <FareDetail><FareComponent><CabinType><CabinTypeName>${cabin}</CabinTypeName></CabinType></FareComponent></FareDetail>
      <Price><TotalAmount CurCode="CNY">${total}</TotalAmount></Price>
      <Service>${link}</Service>
    </OfferItem>
    <OfferItem><MandatoryInd>false</MandatoryInd><Price><TotalAmount CurCode="CNY">80</TotalAmount></Price></OfferItem>
  </Offer>`;

const journeys = OFFERS.map(
  ({ id, segments }) => tag('PaxJourneyID', id) + segments.map((segment) => tag('PaxSegmentRefID', segment)).join(''),
);

const since19 = (link: (reference: string) => string, ...segmentLists: string[]) => `
  <IATA_AirShoppingRS><Response>
    <DataLists>
      <BaggageAllowanceList><BaggageAllowance>
        <BaggageAllowanceID>G</BaggageAllowanceID><TypeCode>Checked</TypeCode>
        <WeightAllowance><MaximumWeightMeasure>20.0</MaximumWeightMeasure></WeightAllowance>
      </BaggageAllowance></BaggageAllowanceList>
      ${list('PaxJourney', journeys)}${segmentLists.join('')}
    </DataLists>
    <OffersGroup><CarrierOffers>
      ${OFFERS.map((offer) => offerSince19(offer, link(tag('PaxJourneyRefID', offer.id)))).join('')}
    </CarrierOffers></OffersGroup>
  </Response></IATA_AirShoppingRS>`;

const v19 = since19(
  (reference) => tag('ServiceAssociations', reference),
  list(
    'PaxSegment',
    SEGMENTS.map(
      (segment) => `${ends(segment)}
    <MarketingCarrierInfo>${marketed(segment)}</MarketingCarrierInfo>
    <OperatingCarrierInfo><CarrierDesigCode>${segment.operator}</CarrierDesigCode></OperatingCarrierInfo>
    <PaxSegmentID>${segment.id}</PaxSegmentID>`,
    ),
  ),
);

const v21 = since19(
  (reference) => tag('OfferServiceAssociation', tag('PaxJourneyRef', reference)),
  list(
    'PaxSegment',
    SEGMENTS.map(({ id }) => tag('DatedMarketingSegmentRefId', `M${id}`) + tag('PaxSegmentID', id)),
  ),
  list(
    'DatedMarketingSegment',
    SEGMENTS.map(
      (segment) => `${ends(segment)}${marketed(segment)}
    <DatedMarketingSegmentId>M${segment.id}</DatedMarketingSegmentId>
    <DatedOperatingSegmentRefId>O${segment.id}</DatedOperatingSegmentRefId>`,
    ),
  ),
  list(
    'DatedOperatingSegment',
    SEGMENTS.map(({ id, operator }) => tag('CarrierDesigCode', operator) + tag('DatedOperatingSegmentId', `O${id}`)),
  ),
);

export const NDC_REPLIES = { '17.2': v17, '19.2': v19, '21.3': v21 };

export const inSoap = (message: string) => tag('s:Envelope xmlns:s="urn:soap"', tag('s:Body', message));
