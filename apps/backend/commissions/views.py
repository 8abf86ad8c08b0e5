from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from commissions.selectors import list_sector_access
from commissions.serializers import SectorSerializer
from commissions.services import select_sector, unlock_sector
from config.views import get_request_user


class SectorListView(APIView):
    @extend_schema(operation_id="listSectors", responses=SectorSerializer(many=True))
    def get(self, request: Request) -> Response:
        sectors = list_sector_access(get_request_user(request))
        return Response([SectorSerializer(sector).data for sector in sectors])


class SectorUnlockView(APIView):
    @extend_schema(operation_id="unlockSector", request=None, responses=SectorSerializer)
    def post(self, request: Request, sector_id: str) -> Response:
        return Response(SectorSerializer(unlock_sector(get_request_user(request), sector_id)).data)


class SectorSelectView(APIView):
    @extend_schema(operation_id="selectSector", request=None, responses=SectorSerializer)
    def post(self, request: Request, sector_id: str) -> Response:
        return Response(SectorSerializer(select_sector(get_request_user(request), sector_id)).data)
