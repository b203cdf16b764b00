export type ProspectParams = {
  ProspectHome: undefined;
  OrderSim: undefined;
  FindOrder: undefined;
  OrderStatus: { id: string };
  Devices: undefined;
  DeviceDetail: { id: string };
  Offers: undefined;
};
