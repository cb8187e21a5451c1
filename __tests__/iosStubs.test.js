import { testStubFlows } from "../test/phone/stubFlows";

testStubFlows();
